import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { showErrorToast, showSuccessToast } from '../components/toasts';
import { client } from './client';
import { queryClient } from './queryClient';

/** A key is the path's segments, so that a path is a key prefix of everything below it. */
export function getQueryKey(path, params) {
  const segments = path.split('/').filter(Boolean);
  return params ? [...segments, params] : segments;
}

/** Refetches the visible queries at or below `path`, and marks the others stale. */
export function invalidatePath(path) {
  return queryClient.invalidateQueries({ queryKey: getQueryKey(path) });
}

/** GETs `path`. Only the focused screen fetches. Other options go to react-query. */
export function useApiQuery(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: getQueryKey(path, params),
    queryFn: ({ signal }) => client.get(path, { params, signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** GETs a `{ items, nextCursor }` list. `data` is the first page with every loaded item. */
export function usePagedQuery(path, { params, ...options } = {}) {
  return useInfiniteQuery({
    queryKey: getQueryKey(path, { ...params, isPaged: true }),
    queryFn: ({ pageParam, signal }) =>
      client.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: mergePages,
    subscribed: useIsFocused(),
    ...options,
  });
}

/**
 * A write. Success marks every query stale and refetches the visible ones, unless
 * `refetchesScreen` is false because the screen's own record is gone.
 * Failure shows a toast, unless `showsErrorToast` is false because the caller displays it.
 */
export function useApiMutation(mutationFn, options = {}) {
  const { successMessage, refetchesScreen = true, showsErrorToast = true } = options;
  return useMutation({
    mutationFn,
    onSuccess() {
      if (successMessage) showSuccessToast(successMessage);
      queryClient.invalidateQueries({ refetchType: refetchesScreen ? 'active' : 'none' });
    },
    onError(error) {
      if (showsErrorToast) showErrorToast(error.message);
    },
  });
}

/** A write for useSchemaForm, which shows failures inside the form. */
export function useFormMutation(mutationFn, options) {
  return useApiMutation(mutationFn, { ...options, showsErrorToast: false });
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
