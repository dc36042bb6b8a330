// The entry point of a forwarding process. It knows nothing of users' rights: it obeys the server.
import { answerOffer } from './connection.js';
import { Publisher } from './publisher.js';
import { Router } from './router.js';
import { Viewer } from './viewer.js';

const options = JSON.parse(process.argv[2]);
const peers = new Map();
const router = new Router(options.index, (relayPort) => notifyServer({ type: 'ready', relayPort }));

function notifyServer(message) {
  if (process.connected) process.send(message);
}

function addPeer({ peerId, sessionId, role, userId, sources, quality, offer }) {
  const onClosed = (reason) => notifyServer({ type: 'peerClosed', peerId, reason });
  try {
    const isViewer = role === 'viewer';
    const connection = answerOffer(offer, isViewer ? 'SendOnly' : 'RecvOnly', options, {
      onOpen: () => peers.get(peerId)?.member.start(),
      onClosed,
    });
    const member = isViewer
      ? new Viewer(connection.tracks, userId, quality)
      : new Publisher(connection.tracks, sources, router, onClosed);
    peers.set(peerId, { sessionId, connection, member });
    router.addMember(sessionId, member);
    notifyServer({ type: 'answer', peerId, answer: connection.answer });
  } catch (error) {
    onClosed(error.message);
  }
}

function removePeer({ peerId }) {
  const peer = peers.get(peerId);
  if (!peer) return;
  peers.delete(peerId);
  peer.member.stop();
  peer.connection.close();
  router.removeMember(peer.sessionId, peer.member);
}

const messageHandlers = {
  addPeer,
  removePeer,
  setQuality: ({ peerId, quality }) => peers.get(peerId)?.member.setQuality(quality),
  setRoutes: (routes) => router.setRoutes(routes),
  setRelayPorts: (relayPorts) => router.setRelayPorts(relayPorts),
};

process.on('message', ({ type, payload }) => messageHandlers[type](payload));
// Unlike process.exit(), a signal does not wait for the native library's threads.
process.on('disconnect', () => process.kill(process.pid));
