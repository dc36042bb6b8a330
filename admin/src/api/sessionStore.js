import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { queryClient } from './queryClient';

export const useSessionStore = create(
  persist(() => ({ token: null }), { name: 'frontbench.admin' }),
);

export function startSession(token) {
  useSessionStore.setState({ token });
}

export function endSession() {
  useSessionStore.setState({ token: null });
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== '/institute' });
}
