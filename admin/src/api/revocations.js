import { MINUTE_MS } from '@frontbench/rules/dates';
import { client } from './client';

const KEY_PREFIX = 'frontbench.revocation.';

/** Stores only the token's hash, which the browser's next user cannot sign in with. */
export async function queueRevocation(token) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(token));
  const tokenHash = [...new Uint8Array(digest)]
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');
  localStorage.setItem(KEY_PREFIX + tokenHash, tokenHash);
}

/** A key whose request fails stays for the next retry. */
function sendQueuedRevocations() {
  const entries = Object.entries(localStorage).filter(([key]) => key.startsWith(KEY_PREFIX));
  return Promise.allSettled(
    entries.map(async ([key, tokenHash]) => {
      await client.post('/auth/revoke', { tokenHash });
      localStorage.removeItem(key);
    }),
  );
}

export function startRevocationRetries() {
  sendQueuedRevocations();
  window.addEventListener('online', sendQueuedRevocations);
  setInterval(sendQueuedRevocations, MINUTE_MS);
}
