import { QueryClient } from '@tanstack/react-query';

// With networkMode 'always', a request made offline fails visibly instead of being paused.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 5000 },
    mutations: { networkMode: 'always' },
  },
});
