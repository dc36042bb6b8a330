import { fork } from 'node:child_process';
import { minBy } from 'es-toolkit/array';
import { MediaUnavailableError } from './errors.js';
import { getMediaAddresses } from './network.js';

const WORKER_URL = new URL('./worker/index.js', import.meta.url);
// Forwarding allocates little, so a small young generation saves memory at no cost in CPU.
const WORKER_NODE_OPTIONS = ['--max-semi-space-size=1'];
// Each packet that a worker receives costs it a scan of all its peers. Above this count, the scans
// for the viewers' reports use more CPU than a further process does.
export const PEERS_PER_WORKER = 128;

/** The server's handle on one forwarding process, which listens on MEDIA_PORT + `index`. */
class WorkerProcess {
  peers = new Map();
  relayPort = null;
  #pendingAnswers = new Map();

  constructor({ settings, logger }, index, { onReady, onPeersClosed, onExit }) {
    const options = { ...getMediaAddresses(settings), index, port: settings.MEDIA_PORT + index };
    this.index = index;
    this.child = fork(WORKER_URL, [JSON.stringify(options)], { execArgv: WORKER_NODE_OPTIONS });
    this.child.on('error', (error) => logger.warn({ error }, 'media worker is unreachable'));
    this.exitPromise = new Promise((resolve) => {
      this.child.once('close', (exitCode, signal) => {
        if (!this.child.killed) logger.warn({ exitCode, signal }, 'media worker exited');
        onExit();
        onPeersClosed([...this.peers.values()]);
        resolve();
      });
    });
    this.child.on('message', ({ type, peerId, answer, relayPort, reason }) => {
      if (type === 'ready') {
        this.relayPort = relayPort;
        onReady();
      } else if (type === 'answer') {
        this.#pendingAnswers.get(peerId)?.resolve(answer);
        this.#pendingAnswers.delete(peerId);
      } else if (type === 'peerClosed' && this.peers.has(peerId)) {
        if (reason) logger.error({ reason, udpPort: options.port }, 'media peer setup failed');
        onPeersClosed([this.peers.get(peerId)]);
      }
    });
  }

  send(type, payload) {
    if (this.child.connected) this.child.send({ type, payload });
  }

  /** Resolves to the SDP answer. */
  addPeer(peer, options) {
    const { id, sessionId, role, userId, sources } = peer;
    this.peers.set(id, peer);
    this.send('addPeer', { peerId: id, sessionId, role, userId, sources, ...options });
    return new Promise((resolve, reject) => this.#pendingAnswers.set(id, { resolve, reject }));
  }

  removePeer({ id }) {
    this.peers.delete(id);
    this.#pendingAnswers.get(id)?.reject(new MediaUnavailableError());
    this.#pendingAnswers.delete(id);
    this.send('removePeer', { peerId: id });
  }

  stop() {
    this.child.kill();
    return this.exitPromise;
  }
}

/** Starts workers on demand, which also replaces one that died. */
export function createWorkerPool(context, onPeersClosed) {
  const workers = Array(context.settings.MEDIA_WORKERS).fill(null);
  const listRunningWorkers = () => workers.filter(Boolean);
  let isClosed = false;

  function shareRelayPorts() {
    const relayPorts = workers.map((worker) => worker?.relayPort);
    for (const worker of listRunningWorkers()) worker.send('setRelayPorts', relayPorts);
  }

  function startWorker(index) {
    function onExit() {
      workers[index] = null;
      shareRelayPorts();
    }
    return new WorkerProcess(context, index, { onReady: shareRelayPorts, onPeersClosed, onExit });
  }

  /**
   * Fills one worker before starting the next, and balances them once all are full. Viewers fill
   * them from the first and publishers from the last, so that publishers' packets are received by
   * a worker with few peers to scan.
   */
  function selectWorker(role) {
    if (isClosed) throw new MediaUnavailableError();
    const hasCapacity = (worker) => (worker?.peers.size ?? 0) < PEERS_PER_WORKER;
    const index =
      role === 'viewer' ? workers.findIndex(hasCapacity) : workers.findLastIndex(hasCapacity);
    if (index === -1) return minBy(workers, (worker) => worker.peers.size);
    workers[index] ??= startWorker(index);
    return workers[index];
  }

  return {
    selectWorker,
    listWorkers: () =>
      listRunningWorkers().map(({ child, peers }) => ({ pid: child.pid, peerCount: peers.size })),
    async close() {
      isClosed = true;
      await Promise.all(listRunningWorkers().map((worker) => worker.stop()));
    },
  };
}
