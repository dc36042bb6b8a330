import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from './queryClient';

export const useSessionStore = create(
  persist(() => ({ token: null }), { name: 'frontbench.admin' }),
);

useSessionStore.subscribe(({ token }, previous) => {
  if (token === previous.token) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== '/institute' });
});

// Signing out in one tab also clears the others, as office computers are shared.
window.addEventListener('storage', () => useSessionStore.persist.rehydrate());

export function startSession(token) {
  useSessionStore.setState({ token });
}

export function endSession() {
  useSessionStore.setState({ token: null });
}
