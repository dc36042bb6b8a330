import { client } from './client';
import { useApiMutation, useApiQuery, useFormMutation, usePagedQuery } from './hooks';

export function useAnnouncements(batchId) {
  return usePagedQuery('/announcements', { params: { batchId } });
}

export function useAnnouncement(announcementId) {
  return useApiQuery(`/announcements/${announcementId}`, { enabled: Boolean(announcementId) });
}

export function useSaveAnnouncement({ batchId, announcementId }) {
  return useFormMutation(
    (input) =>
      announcementId
        ? client.put(`/announcements/${announcementId}`, input)
        : client.post('/announcements', { ...input, batchId }),
    { successMessage: announcementId ? 'Announcement saved' : 'Announcement sent' },
  );
}

export function useDeleteAnnouncement(announcementId) {
  return useApiMutation(() => client.delete(`/announcements/${announcementId}`), {
    successMessage: 'Announcement deleted',
    refetchesScreen: false,
  });
}
