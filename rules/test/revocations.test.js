import { jest } from '@jest/globals';
import { ApiError, createNetworkError } from '../apiErrors.js';
import { MINUTE_MS } from '../dates.js';
import { createRevocationQueue } from '../revocations.js';

function createQueue() {
  const entries = new Map();
  const post = jest.fn();
  const queue = createRevocationQueue({
    post,
    storage: {
      getAllKeys: () => [...entries.keys()],
      setItem: (key, value) => entries.set(key, value),
      removeItem: (key) => entries.delete(key),
    },
    hashToken: async () => 'a1b2',
    onlineManager: { isOnline: () => true, subscribe: () => () => {} },
  });
  return { queue, post, entries };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sign-out that gets no reply stores only the hash of the token', async () => {
  const { queue, post, entries } = createQueue();
  post.mockRejectedValue(createNetworkError());

  await queue.revokeToken('secret-token');

  expect([...entries]).toEqual([['frontbench.revocation.a1b2', 'pending']]);
});

test('a token that the server has already revoked is not queued', async () => {
  const { queue, post, entries } = createQueue();
  post.mockRejectedValue(new ApiError({ code: 'signed_out', status: 401 }));

  await queue.revokeToken('secret-token');

  expect(entries.size).toBe(0);
});

test('a failed revocation is retried until the server accepts it', async () => {
  const { queue, post, entries } = createQueue();
  entries.set('frontbench.revocation.a1b2', 'pending');
  post.mockRejectedValueOnce(createNetworkError());

  queue.startRetries();
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

  const expectedCall = ['/auth/revoke', { tokenHash: 'a1b2' }];
  expect(post.mock.calls).toEqual([expectedCall, expectedCall]);
});
