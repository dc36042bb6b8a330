import { ConflictError, NotFoundError } from '../errors.js';
import { VOICE_NAMES } from './offers.js';
import { createWorkerPool } from './workerPool.js';

const MAX_VIEWERS_PER_USER = 3;

/** A class has one presenter, a student one microphone, and a device one viewer. */
function findConflictingPeer(peers, { role, userId, tokenId }) {
  const peersInRole = peers.filter((peer) => peer.role === role);
  if (role === 'presenter') return peersInRole[0];
  const userPeers = peersInRole.filter((peer) => peer.userId === userId);
  if (role === 'speaker') return userPeers[0];
  const devicePeer = userPeers.find((peer) => peer.tokenId === tokenId);
  return devicePeer ?? userPeers.at(-MAX_VIEWERS_PER_USER);
}

/** An automatic reconnection never replaces another page, or two pages would do so forever. */
function canReplacePeer(peer, { role, tokenId, pageId, intent }) {
  if (intent === 'reconnect') return peer.tokenId === tokenId && peer.pageId === pageId;
  return intent === 'takeover' || role !== 'presenter' || peer.tokenId === tokenId;
}

function findFreeVoiceName(peers) {
  const usedNames = peers.flatMap((peer) => peer.sources).map((source) => source.name);
  const name = VOICE_NAMES.find((voiceName) => !usedNames.includes(voiceName));
  if (!name) throw new ConflictError('Too many students are speaking.', 'speakers_full');
  return name;
}

/** Tracks the peers that this node forwards for, and keeps its workers' routes up to date. */
export function createPeerRegistry(context) {
  const peersBySessionId = new Map();
  const pool = createWorkerPool(context, (peers) => closePeers(peers));
  let lastId = 0;

  const listPeers = (sessionId) => [...(peersBySessionId.get(sessionId) ?? [])];

  function updateRoutes(sessionId) {
    const peers = listPeers(sessionId);
    const sources = peers.flatMap((peer) => peer.sources);
    const workers = [...new Set(peers.map((peer) => peer.worker))];
    const workerIndexes = workers.map((worker) => worker.index);
    for (const worker of workers) worker.send('setRoutes', { sessionId, sources, workerIndexes });
  }

  function closePeers(peers) {
    for (const peer of peers) {
      const classPeers = peersBySessionId.get(peer.sessionId);
      if (!classPeers?.delete(peer)) continue;
      if (classPeers.size === 0) peersBySessionId.delete(peer.sessionId);
      peer.worker.removePeer(peer);
    }
    new Set(peers.map((peer) => peer.sessionId)).forEach(updateRoutes);
  }

  /** Registers the peer synchronously, so that concurrent requests see each other. */
  function addPeer(request) {
    const { sessionId, role, userId, tokenId, pageId, quality, offer } = request;
    const conflictingPeer = findConflictingPeer(listPeers(sessionId), request);
    if (conflictingPeer && !canReplacePeer(conflictingPeer, request)) {
      throw new ConflictError('This class is open in another window or device.', 'replaced');
    }
    if (conflictingPeer) closePeers([conflictingPeer]);

    const voiceName = role === 'speaker' ? findFreeVoiceName(listPeers(sessionId)) : null;
    const worker = pool.selectWorker(role);
    const sources = (role === 'viewer' ? [] : offer.tracks).map(({ name, kind }) => ({
      id: ++lastId,
      name: voiceName ?? name,
      kind,
      userId,
      workerIndex: worker.index,
    }));
    const peer = { id: ++lastId, sessionId, role, userId, tokenId, pageId, sources, worker };
    if (!peersBySessionId.has(sessionId)) peersBySessionId.set(sessionId, new Set());
    peersBySessionId.get(sessionId).add(peer);
    const answerPromise = worker.addPeer(peer, { offer, quality });
    updateRoutes(sessionId);
    return answerPromise;
  }

  function setQuality({ sessionId, tokenId, quality }) {
    const viewer = listPeers(sessionId).find(
      (peer) => peer.role === 'viewer' && peer.tokenId === tokenId,
    );
    if (!viewer) throw new NotFoundError('This device is not watching the class.');
    viewer.worker.send('setQuality', { peerId: viewer.id, quality });
  }

  return {
    listSessionIds: () => [...peersBySessionId.keys()],
    listPeers,
    addPeer,
    setQuality,
    closePeers,
    listWorkers: pool.listWorkers,
    close: pool.close,
  };
}
