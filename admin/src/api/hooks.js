import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from 'sonner';
import { client } from './client';
import { queryClient } from './queryClient';

export const PAGE_SIZE = 25;

/** GETs `path`. Other options go to react-query. */
export function useApiQuery(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: [path, params],
    queryFn: ({ signal }) => client.get(path, { params, signal }),
    ...options,
  });
}

/** GETs one page of a `{ items, nextCursor }` list. New `params` return to the first page. */
export function usePagedQuery(path, params) {
  const listKey = JSON.stringify([path, params]);
  const [history, setHistory] = useState({ listKey, cursors: [] });
  if (history.listKey !== listKey) setHistory({ listKey, cursors: [] });
  const { cursors } = history;

  const query = useApiQuery(path, {
    params: { limit: PAGE_SIZE, ...params, cursor: cursors.at(-1) },
    placeholderData: keepPreviousData,
  });
  const nextCursor = query.data?.nextCursor;

  function showNextPage() {
    if (!query.isPlaceholderData) setHistory({ listKey, cursors: [...cursors, nextCursor] });
  }

  const pager = {
    pageNumber: cursors.length + 1,
    hasNextPage: Boolean(nextCursor),
    onNext: showNextPage,
    onPrevious: () => setHistory({ listKey, cursors: cursors.slice(0, -1) }),
  };
  return { query, pager };
}

/**
 * A write. Success refetches everything on the page. Failure shows a toast, unless
 * `showsErrorToast` is false because the caller displays it.
 */
export function useApiMutation(mutationFn, { successMessage, showsErrorToast = true } = {}) {
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess() {
      if (successMessage) toast.success(successMessage);
      queryClient.invalidateQueries();
    },
    onError: (error) => showsErrorToast && toast.error(error.message),
  });
}
