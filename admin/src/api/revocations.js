import { createRevocationQueue } from '@frontbench/rules/revocations';
import { onlineManager } from '@tanstack/react-query';
import { client } from './client';

const storage = {
  getAllKeys: () => Object.keys(localStorage),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
};

async function hashToken(token) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(token));
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const revocationQueue = createRevocationQueue({
  post: client.post,
  storage,
  hashToken,
  onlineManager,
});
