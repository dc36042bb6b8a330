import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';
import { useIdempotentPost } from './useIdempotentPost';

export function useAnnouncements(batchId) {
  return usePagedQuery('/announcements', { params: { batchId } });
}

export function useAnnouncement(announcementId) {
  return useApiQuery(`/announcements/${announcementId}`, { enabled: Boolean(announcementId) });
}

export function useSaveAnnouncement({ batchId, announcementId }) {
  const postOnce = useIdempotentPost();
  return useFormMutation(
    (input) =>
      announcementId
        ? client.put(`/announcements/${announcementId}`, input)
        : postOnce('/announcements', { ...input, batchId }),
    { successMessage: announcementId ? 'Announcement saved' : 'Announcement sent' },
  );
}

export function useDeleteAnnouncement(announcementId) {
  return useApiMutation(() => client.delete(`/announcements/${announcementId}`), {
    successMessage: 'Announcement deleted',
    refetchesScreen: false,
  });
}
