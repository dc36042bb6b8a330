import { roomParameters } from './roomParameters.js';
import { sendOffer } from './signalling.js';

const CONNECT_TIMEOUT_MS = 12_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 4000;

function waitForDisconnection(peerConnection, signal, onConnected) {
  return new Promise((resolve) => {
    const connectTimer = setTimeout(resolve, CONNECT_TIMEOUT_MS);
    peerConnection.addEventListener('connectionstatechange', () => {
      const { connectionState } = peerConnection;
      if (connectionState === 'disconnected' || connectionState === 'failed') resolve();
      if (connectionState !== 'connected') return;
      clearTimeout(connectTimer);
      onConnected();
    });
    signal.addEventListener('abort', resolve);
  });
}

/** The random factor spreads the reconnections of a whole class. */
function waitBeforeRetry(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return new Promise((resolve) => setTimeout(resolve, delayMs * (0.5 + Math.random() / 2)));
}

/**
 * Keeps a peer connection in `role` open by building a new one after each failure, until the server
 * refuses it (`onRefused`) or the caller closes it. `setUp(peerConnection)` adds the transceivers,
 * and may return options for the offer. `onStateChange` receives 'connected' or 'reconnecting'.
 */
export function openConnection(role, options) {
  const { setUp, onAccepted, onStateChange, onRefused } = options;
  let intent = options.intent ?? 'join';
  let attemptController;
  let isClosed = false;
  let failureCount = 0;

  async function connectOnce(signal) {
    const { iceServers } = roomParameters;
    const peerConnection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    signal.addEventListener('abort', () => peerConnection.close());
    const offerOptions = await setUp(peerConnection);
    const offer = await peerConnection.createOffer();
    await peerConnection.setLocalDescription(offer);
    const sdp = await sendOffer(role, offer.sdp, { intent, ...offerOptions });
    intent = 'reconnect';
    await peerConnection.setRemoteDescription({ type: 'answer', sdp });
    onAccepted?.();
    await waitForDisconnection(peerConnection, signal, () => {
      failureCount = 0;
      onStateChange?.('connected');
    });
  }

  async function keepConnected() {
    while (!isClosed) {
      attemptController = new AbortController();
      const error = await connectOnce(attemptController.signal).catch((reason) => reason);
      attemptController.abort();
      if (isClosed) return;
      if (error?.isFinal) {
        close();
        onRefused(error);
        return;
      }
      onStateChange?.('reconnecting');
      await waitBeforeRetry(failureCount++);
    }
  }

  function reconnect() {
    attemptController.abort();
  }

  function close() {
    isClosed = true;
    window.removeEventListener('pagehide', reconnect);
    attemptController.abort();
  }

  // Closing the peer connection frees the server's peer at once. A restored page connects again.
  window.addEventListener('pagehide', reconnect);
  keepConnected();
  return { reconnect, close };
}
