// Publishers and viewers that exchange labelled packets with a server over real WebRTC.
import { isRtcp } from '../../media/worker/rtcp.js';
import { waitUntil } from '../support/waitUntil.js';
import { createTicket, postOffer } from './liveClass.js';
import { createRtpPacket, readLabel } from './packets.js';
import { createRtcClient, FIRST_SSRC, PAYLOAD_TYPES, VIEWER_TRACK_KINDS } from './rtcClient.js';

const PACKET_INTERVAL_MS = 20;
const cleanupFunctions = [];

export function closeAllPeers() {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) cleanUp();
}

async function connectClient(server, session, user, path, client) {
  cleanupFunctions.push(client.close);
  const ticket = await createTicket(server, user, session);
  const { text } = await postOffer(server, session, ticket, path, client.offer).expect(201);
  await client.acceptAnswer(text);
}

/** The first of `labels` marks the audio packets, and any others those of each video rendition. */
export async function startPublisher(server, session, user, path, labels) {
  const kinds = labels.map((_, index) => (index === 0 ? 'audio' : 'video'));
  const client = createRtcClient(kinds, 'SendOnly');
  await connectClient(server, session, user, path, client);
  let sequenceNumber = 0;
  const timer = setInterval(() => {
    sequenceNumber++;
    try {
      client.tracks.forEach((track, index) => {
        const header = { payloadType: PAYLOAD_TYPES[kinds[index]], ssrc: FIRST_SSRC + index };
        const content = { sequenceNumber, isKeyframe: true, label: labels[index] };
        track.sendMessageBinary(createRtpPacket({ ...header, ...content }));
      });
    } catch {
      // The server has closed the connection.
      clearInterval(timer);
    }
  }, PACKET_INTERVAL_MS);
  cleanupFunctions.push(() => clearInterval(timer));
  return client;
}

export async function startViewer(server, session, user) {
  const client = createRtcClient(VIEWER_TRACK_KINDS, 'RecvOnly');
  let labels = [];
  for (const track of client.tracks) {
    track.onMessage((packet) => isRtcp(packet) || labels.push(readLabel(packet)));
  }
  await connectClient(server, session, user, 'viewer', client);

  /** Resolves once 30 consecutive new packets have exactly `expectedLabels` between them. */
  function waitForLabels(expectedLabels) {
    labels = [];
    const formatLabels = (values) => [...new Set(values)].sort().join();
    return waitUntil(
      () => labels.length >= 30 && formatLabels(labels.slice(-30)) === formatLabels(expectedLabels),
    );
  }

  function waitUntilPacketsStop() {
    let emptyPollCount = 0;
    return waitUntil(() => {
      emptyPollCount = labels.length === 0 ? emptyPollCount + 1 : 0;
      labels = [];
      return emptyPollCount === 10;
    });
  }

  return { waitForLabels, waitUntilPacketsStop };
}
