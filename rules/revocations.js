import { MINUTE_MS } from './dates.js';

const KEY_PREFIX = 'frontbench.revocation.';
const SIGN_OUT_TIMEOUT_MS = 3000;

/**
 * Revokes sign-in tokens, and queues those that the server could not be told about.
 * - `post(path, body, options)` sends a request and rejects with an ApiError.
 * - `storage` has `getAllKeys`, `setItem` and `removeItem`, which may return promises.
 * - `hashToken(token)` resolves to the token's SHA-256 digest in hexadecimal.
 * - `onlineManager` has `isOnline()` and `subscribe(listener)`, as in react-query.
 */
export function createRevocationQueue({ post, storage, hashToken, onlineManager }) {
  /** `post` must be authenticated with `token`. */
  async function revokeToken(token) {
    try {
      await post('/auth/signout', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
    } catch (error) {
      if (!error.isRetryable) return;
      // Only the hash is stored, which the device's next user cannot sign in with.
      await storage.setItem(KEY_PREFIX + (await hashToken(token)), 'pending');
    }
  }

  async function sendRevocation(key) {
    await post('/auth/revoke', { tokenHash: key.slice(KEY_PREFIX.length) });
    await storage.removeItem(key);
  }

  /** A key whose request fails stays for the next retry. */
  async function sendQueuedRevocations() {
    if (!onlineManager.isOnline()) return;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.allSettled(keys.map(sendRevocation));
  }

  /** Sends queued revocations now, on reconnecting and every minute. Returns the stop function. */
  function startRetries() {
    sendQueuedRevocations();
    const unsubscribe = onlineManager.subscribe(sendQueuedRevocations);
    const timer = setInterval(sendQueuedRevocations, MINUTE_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  return { revokeToken, startRetries };
}
