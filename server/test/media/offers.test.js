import { MINUTE_MS } from '@frontbench/rules/dates';
import { MAX_SPEAKERS } from '@frontbench/rules/media';
import { sql } from '../../db/index.js';
import {
  createLinkedParent,
  createSession,
  createStudentInBatch,
  createUser,
  insertRow,
  signInUser,
} from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createLiveClass, createTicket, insertAllowedHand, postOffer } from './liveClass.js';
import { AUDIO_OFFER } from './packets.js';

const server = setUpTestServer();
let batch, teacher, student, session;

beforeEach(async () => {
  ({ batch, teacher, student, session } = await createLiveClass(server));
});

async function sendOffer(user, path, sdp = AUDIO_OFFER) {
  return postOffer(server, session, await createTicket(server, user, session), path, sdp);
}

async function getOfferStatus(user, path, sdp) {
  return (await sendOffer(user, path, sdp)).status;
}

test('no worker runs before the first offer', () => {
  expect(server.context.media.listWorkers()).toEqual([]);
});

test("the answer uses the offer's payload type", async () => {
  expect((await sendOffer(student, 'viewer')).text).toContain('a=rtpmap:109 opus');
});

test('a server on loopback offers only a loopback candidate', async () => {
  const { text } = await sendOffer(student, 'viewer');
  const { MEDIA_PORT } = server.context.settings;
  expect(text.match(/\S+ \d+(?= typ )/g)).toEqual([`127.0.0.1 ${MEDIA_PORT}`]);
});

describe('access', () => {
  const createActor = {
    student: () => student,
    teacher: () => teacher,
    admin: () => createUser(server, 'admin'),
    parent: () => createLinkedParent(server, student),
    'student of another batch': () => createUser(server, 'student'),
    'teacher of another batch': () => createUser(server, 'teacher'),
  };

  test.each([
    ['student', 'viewer', 201],
    ['student', 'presenter', 403],
    ['student', 'speaker', 403],
    ['teacher', 'presenter', 201],
    ['admin', 'presenter', 201],
    ['parent', 'viewer', 404],
    ['student of another batch', 'viewer', 404],
    ['teacher of another batch', 'presenter', 404],
  ])('a %s who connects as a %s gets %i', async (actorName, role, expectedStatus) => {
    expect(await getOfferStatus(await createActor[actorName](), role)).toBe(expectedStatus);
  });

  test('an allowed student can connect as a speaker', async () => {
    await insertAllowedHand(server, session, student);
    expect(await getOfferStatus(student, 'speaker')).toBe(201);
  });

  test('a student who was removed from the class cannot watch it', async () => {
    await insertRow(server, 'class_removals', { sessionId: session.id, studentId: student.id });
    expect(await getOfferStatus(student, 'viewer')).toBe(403);
  });

  test.each([
    ['scheduled', 'class_not_started'],
    ['ended', 'class_ended'],
  ])('a class that is %s refuses viewers with %s', async (status, expectedCode) => {
    await server.db.execute(sql`update sessions set status = ${status} where id = ${session.id}`);
    expect((await sendOffer(student, 'viewer')).body.code).toBe(expectedCode);
  });
});

describe('tickets', () => {
  const getStatus = async (ticket) =>
    (await postOffer(server, session, ticket, 'viewer', AUDIO_OFFER)).status;

  test('the sign-in token is not a ticket', async () => {
    expect(await getStatus(student.token)).toBe(401);
  });

  test('a ticket expires after ten minutes', async () => {
    const ticket = await createTicket(server, student, session);
    server.clock.advance(10 * MINUTE_MS);
    expect(await getStatus(ticket)).toBe(401);
  });

  test('a ticket is valid for one class only', async () => {
    const otherSession = await createSession(server, batch);
    expect(await getStatus(await createTicket(server, student, otherSession))).toBe(401);
  });
});

describe('invalid input', () => {
  test.each([
    ['text that is not SDP', 'hello\0'],
    ['an empty body', ''],
    ['no supported codec', AUDIO_OFFER.replace('opus', 'PCMU')],
    ['a data channel', AUDIO_OFFER.replace('m=audio', 'm=application')],
    ['a malformed fingerprint', AUDIO_OFFER.replace('AB:', '')],
    ['a repeated mid', AUDIO_OFFER + AUDIO_OFFER.slice(AUDIO_OFFER.indexOf('m='))],
  ])('an offer with %s gets 400', async (_description, sdp) => {
    expect(await getOfferStatus(student, 'viewer', sdp)).toBe(400);
  });

  test("a presenter's offer without an SSRC gets 400", async () => {
    const sdp = AUDIO_OFFER.replace(/a=ssrc:.*\r\n/, '');
    expect(await getOfferStatus(teacher, 'presenter', sdp)).toBe(400);
  });

  test('an oversized offer gets 413', async () => {
    expect(await getOfferStatus(student, 'viewer', AUDIO_OFFER.padEnd(40_000))).toBe(413);
  });

  test('an unknown quality gets 400', async () => {
    expect(await getOfferStatus(student, 'viewer?quality=4k')).toBe(400);
  });
});

describe('competing pages', () => {
  describe('while a teacher presents', () => {
    beforeEach(() => sendOffer(teacher, 'presenter?pageId=first'));

    test('their second device does not replace them by joining', async () => {
      expect(await getOfferStatus(await signInUser(server, teacher), 'presenter')).toBe(409);
    });

    test('their second device can take over', async () => {
      const secondDevice = await signInUser(server, teacher);
      expect(await getOfferStatus(secondDevice, 'presenter?intent=takeover')).toBe(201);
    });

    test('their reloaded page replaces the previous one', async () => {
      expect(await getOfferStatus(teacher, 'presenter?pageId=second')).toBe(201);
    });

    test('a page that was replaced cannot reconnect', async () => {
      await sendOffer(teacher, 'presenter?pageId=second');
      const { body } = await sendOffer(teacher, 'presenter?pageId=first&intent=reconnect');
      expect(body.code).toBe('replaced');
    });
  });

  test('a speaker beyond MAX_SPEAKERS is refused', async () => {
    const statuses = [];
    while (statuses.length <= MAX_SPEAKERS) {
      const speaker = await createStudentInBatch(server, batch);
      await insertAllowedHand(server, session, speaker);
      statuses.push(await getOfferStatus(speaker, 'speaker'));
    }
    expect(statuses).toEqual([...Array(MAX_SPEAKERS).fill(201), 409]);
  });
});
