import { CHAT_ROLES } from '@frontbench/rules/chat';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useUser } from '../stores/authStore';
import { client } from './client';
import { getQueryKey, invalidatePath, useApiMutation, useApiQuery, usePagedQuery } from './hooks';
import { queryClient } from './queryClient';

const UNREAD_COUNT_PATH = '/chats/unread-count';
const getMessagesPath = (threadId) => `/chats/${threadId}/messages`;

export function useThreads() {
  return usePagedQuery('/chats');
}

export function useThread(threadId) {
  return useApiQuery(`/chats/${threadId}`);
}

export function useChatContacts(params) {
  return usePagedQuery('/chats/contacts', { params, placeholderData: keepPreviousData });
}

/** Works outside a screen, for the tab bar. */
export function useUnreadChatCount() {
  const { data } = useQuery({
    queryKey: getQueryKey(UNREAD_COUNT_PATH),
    queryFn: ({ signal }) => client.get(UNREAD_COUNT_PATH, { signal }),
    enabled: CHAT_ROLES.includes(useUser().role),
  });
  return data?.unreadCount ?? 0;
}

export function useOpenThread() {
  return useApiMutation(({ parentId, teacherId, studentId }) =>
    client.post('/chats', { parentId, teacherId, studentId }),
  );
}

/** Newest first. Always refetched on opening, since events may have been missed meanwhile. */
export function useMessages(threadId) {
  return usePagedQuery(getMessagesPath(threadId), { staleTime: 0 });
}

/** Edits the loaded pages in place, so that an event shows without waiting for a fetch. */
async function updateCachedMessages(threadId, updateItems) {
  const messageFilters = { queryKey: getQueryKey(getMessagesPath(threadId)) };
  // A fetch of messages that is in flight restarts, since its reply would overwrite the edit.
  const isFetchingMessages = queryClient.isFetching(messageFilters) > 0;
  const staleFilters = {
    queryKey: getQueryKey('/chats'),
    predicate: ({ queryKey }) => isFetchingMessages || !queryKey.includes('messages'),
  };
  await queryClient.cancelQueries(staleFilters);
  queryClient.setQueriesData(messageFilters, (data) => {
    const updatePage = (page, index) => ({ ...page, items: updateItems(page.items, index) });
    return data && { ...data, pages: data.pages.map(updatePage) };
  });
  queryClient.invalidateQueries(staleFilters);
}

export function addCachedMessage(message) {
  return updateCachedMessages(message.threadId, (items, pageIndex) => {
    if (pageIndex > 0 || items.some(({ id }) => id === message.id)) return items;
    return [message, ...items].sort((first, second) => second.sequence - first.sequence);
  });
}

export function markCachedMessagesRead({ threadId, messageIds, readAt }) {
  return updateCachedMessages(threadId, (items) =>
    items.map((item) => (messageIds.includes(item.id) ? { ...item, readAt } : item)),
  );
}

export async function sendMessage(threadId, input) {
  await addCachedMessage(await client.post(getMessagesPath(threadId), input));
}

export function useMarkThreadRead(threadId) {
  return useMutation({
    mutationFn: (messageId) => client.post(`/chats/${threadId}/read`, { messageId }),
    retry: 2,
    onSuccess: () => invalidatePath('/notifications'),
  });
}
