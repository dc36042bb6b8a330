import { assertCanConnect, findForbiddenPeers } from './access.js';
import { createRoomUrl } from './classTickets.js';
import { joinCluster } from './cluster.js';
import { acquireLease, releaseLeases, renewLease } from './leases.js';
import { getMediaAddresses, isMediaUnreachable } from './network.js';
import { parseOffer } from './offers.js';
import { createPeerRegistry } from './peerRegistry.js';

const RECHECK_INTERVAL_MS = 3000;

/**
 * One node forwards all the media of a class, and the others pass their clients' requests to it.
 * The database decides who may be connected, so nothing here has to survive a restart.
 */
export async function startMedia(context) {
  const { settings, logger } = context;
  const nodeId = `${getMediaAddresses(settings).candidateAddresses}:${settings.MEDIA_PORT}`;
  const registry = createPeerRegistry(context);
  if (isMediaUnreachable(settings)) {
    logger.warn('HOST is loopback, so live video reaches no device: set MEDIA_PUBLIC_IP');
  }

  async function enforceAccess(sessionId) {
    const peers = registry.listPeers(sessionId);
    if (peers.length === 0) return;
    registry.closePeers(await findForbiddenPeers(context, sessionId, peers));
  }

  async function addPeer(request) {
    const answer = await registry.addPeer(request);
    // Mute may have been committed between the access check and the registration of the peer.
    if (request.role === 'speaker') await enforceAccess(request.sessionId);
    return answer;
  }

  function closeDevicePeers({ sessionId, tokenIds }) {
    const sessionIds = sessionId ? [sessionId] : registry.listSessionIds();
    const peers = sessionIds.flatMap(registry.listPeers);
    registry.closePeers(peers.filter((peer) => tokenIds.includes(peer.tokenId)));
  }

  const cluster = joinCluster(context, nodeId, {
    addPeer,
    setQuality: registry.setQuality,
    enforceAccess,
    closeDevicePeers,
  });

  async function callForwardingNode(name, request) {
    return cluster.callNode(await acquireLease(context, request.sessionId, nodeId), name, request);
  }

  async function recheckClass(sessionId) {
    try {
      if (await renewLease(context, sessionId, nodeId)) await enforceAccess(sessionId);
      else registry.closePeers(registry.listPeers(sessionId));
    } catch (error) {
      logger.warn({ error, sessionId }, 'media access recheck failed');
    }
  }

  const recheckTimer = setInterval(
    () => registry.listSessionIds().forEach(recheckClass),
    RECHECK_INTERVAL_MS,
  );

  return {
    createRoomUrl: (user, session) => createRoomUrl(context, user, session),

    /** Returns the SDP answer to the offer `sdp`. `options` are `{ pageId, intent, quality }`. */
    async connectPeer(user, sessionId, role, sdp, options) {
      await assertCanConnect(context, user, sessionId, role);
      const identity = { sessionId, role, userId: user.id, tokenId: user.tokenId };
      return callForwardingNode('addPeer', {
        ...identity,
        ...options,
        offer: parseOffer(sdp, role),
      });
    },

    async setQuality(user, sessionId, quality) {
      await assertCanConnect(context, user, sessionId, 'viewer');
      await callForwardingNode('setQuality', { sessionId, tokenId: user.tokenId, quality });
    },

    /** Closes the peers of the class that have lost their access. Call it after the commit. */
    enforceAccess: (sessionId) => cluster.callAllNodes('enforceAccess', sessionId),

    /** Closes the peers of the devices `tokenIds`, in the class `sessionId` or else in all. */
    closePeers: (selector) => cluster.callAllNodes('closeDevicePeers', selector),

    listWorkers: registry.listWorkers,

    async close() {
      clearInterval(recheckTimer);
      await registry.close();
      await releaseLeases(context, nodeId).catch((error) =>
        logger.warn({ error }, 'media lease release failed'),
      );
    },
  };
}
