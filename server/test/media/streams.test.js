import { jest } from '@jest/globals';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { IncomingStream } from '../../media/worker/incomingStream.js';
import { getTimeMs } from '../../media/worker/mediaClock.js';
import { OutgoingStream } from '../../media/worker/outgoingStream.js';
import { createKeyframeRequest, createNack, parseRtcp } from '../../media/worker/rtcp.js';
import { parseVp8Descriptor, readSequenceNumber, readTimestamp } from '../../media/worker/rtp.js';
import { Source } from '../../media/worker/source.js';
import { createRtpPacket, readLabel, readPictureId } from './packets.js';

const SSRC = 1001;
let elapsedMs, track, sentPackets;

beforeEach(() => {
  elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  sentPackets = [];
  track = {
    kind: 'video',
    payloadType: 96,
    ssrc: SSRC,
    send: (packet) => sentPackets.push(Buffer.from(packet)),
    onPacket: (listener) => (track.receivePacket = listener),
  };
});
afterEach(() => jest.restoreAllMocks());

describe('an outgoing stream', () => {
  let stream, full, small, sendKeyframeRequest;

  function publishPackets(source, ...packets) {
    for (const packet of packets) source.receivePacket(createRtpPacket(packet));
    stream.sendBatch();
    source.clearBatch();
  }

  beforeEach(() => {
    sendKeyframeRequest = jest.fn();
    full = new Source({ kind: 'video' }, sendKeyframeRequest);
    small = new Source({ kind: 'video' }, sendKeyframeRequest);
    stream = new OutgoingStream(track);
  });

  test('sends nothing before a keyframe', () => {
    stream.setSource(full);
    publishPackets(full, { sequenceNumber: 1 });
    expect(sentPackets).toEqual([]);
  });

  test('starts from a keyframe of the last second, without asking for another', () => {
    publishPackets(full, { sequenceNumber: 1, isKeyframe: true }, { sequenceNumber: 2 });
    elapsedMs = 900;
    stream.setSource(full);
    publishPackets(full, { sequenceNumber: 3 });
    expect(sentPackets).toHaveLength(3);
    expect(sendKeyframeRequest).not.toHaveBeenCalled();
  });

  describe('that has started', () => {
    beforeEach(() => {
      stream.setSource(full);
      const position = { sequenceNumber: 65535, timestamp: 2 ** 32 - 900, pictureId: 32767 };
      publishPackets(full, { ...position, isKeyframe: true, label: 'first' });
    });

    test('keeps the gap of a packet that the server has not received', () => {
      publishPackets(full, { sequenceNumber: 1 });
      publishPackets(full, { sequenceNumber: 0 });
      expect(sentPackets.map(readSequenceNumber)).toEqual([1, 3, 2]);
    });

    test("carries the old source until the new one's keyframe", () => {
      stream.setSource(small);
      publishPackets(small, { sequenceNumber: 70, label: 'small delta' });
      publishPackets(full, { sequenceNumber: 0, label: 'full delta' });
      publishPackets(small, { sequenceNumber: 71, label: 'small key', isKeyframe: true });
      publishPackets(full, { sequenceNumber: 1, label: 'full late' });
      expect(sentPackets.map(readLabel)).toEqual(['first', 'full delta', 'small key']);
    });

    describe('and then switches source after 100 ms', () => {
      beforeEach(() => {
        stream.setSource(small);
        elapsedMs = 100;
        publishPackets(small, { sequenceNumber: 71, isKeyframe: true });
      });

      test.each([
        ['sequence numbers', readSequenceNumber, [1, 2]],
        ['picture ids', readPictureId, [32767, 0]],
        ['timestamps', readTimestamp, [2 ** 32 - 900, 8100]],
      ])('continues its %s', (_name, readField, expectedValues) => {
        expect(sentPackets.map(readField)).toEqual(expectedValues);
      });

      test('drops a late packet whose sequence number is already used', () => {
        publishPackets(small, { sequenceNumber: 70 });
        expect(sentPackets).toHaveLength(2);
      });

      test('reports the rewritten timestamp in its sender reports', () => {
        small.synchronizeClock({ timeMs: getTimeMs(), timestamp: 71 * 3000 });
        stream.sendReport();
        expect(parseRtcp(sentPackets.at(-1))).toMatchObject([{ ssrc: SSRC, timestamp: 8100 }]);
      });
    });

    test('retransmits the packet that a NACK names', () => {
      publishPackets(full, { sequenceNumber: 0 }, { sequenceNumber: 1 });
      track.receivePacket(createNack(SSRC, [2]));
      expect(sentPackets.slice(3)).toEqual([sentPackets[1]]);
    });

    test('limits its retransmissions', () => {
      track.receivePacket(createNack(SSRC, Array(200).fill(1)));
      expect(sentPackets).toHaveLength(41);
    });

    test('passes on one keyframe request a second', () => {
      sendKeyframeRequest.mockClear();
      for (elapsedMs of range(1000, 3000, 100)) track.receivePacket(createKeyframeRequest(SSRC));
      expect(sendKeyframeRequest).toHaveBeenCalledTimes(2);
    });
  });
});

describe('an incoming stream with two packets missing', () => {
  let stream;
  const listNacks = () => sentPackets.flatMap(parseRtcp).map((nack) => nack.sequenceNumbers);

  beforeEach(() => {
    stream = new IncomingStream(track);
    for (const sequenceNumber of [65533, 65534, 1]) stream.recordPacket(sequenceNumber);
  });

  test('asks the publisher for them at once', () => {
    expect(listNacks()).toEqual([[65535, 0]]);
  });

  test('asks again only for the one that is still missing', () => {
    stream.recordPacket(0);
    stream.sendFeedback();
    expect(listNacks().at(-1)).toEqual([65535]);
  });

  test('stops asking after six attempts', () => {
    for (let attempt = 0; attempt < 10; attempt++) stream.sendFeedback();
    expect(listNacks()).toHaveLength(6);
  });

  test('reports that half of the packets were lost', () => {
    elapsedMs = 1000;
    stream.sendFeedback();
    const fractionLost = sentPackets.at(-1)[12];
    expect(fractionLost).toBe(128);
  });
});

test('the packet parsers accept truncated and malformed packets', () => {
  const header = fc.tuple(
    fc.nat(255),
    fc.constantFrom(96, 200, 205, 206),
    fc.constant(0),
    fc.nat(9),
  );
  fc.assert(
    fc.property(header, fc.uint8Array({ maxLength: 40, size: 'max' }), (headerBytes, bodyBytes) => {
      const packet = Buffer.from([...headerBytes, ...bodyBytes]);
      parseRtcp(packet);
      parseVp8Descriptor(packet);
    }),
    { numRuns: 2000 },
  );
});
