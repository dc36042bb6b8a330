import { useMutation } from '@tanstack/react-query';
import { client } from './client';
import { invalidatePath, useApiMutation, useApiQuery, usePagedQuery } from './hooks';

export function useNotifications() {
  return usePagedQuery('/notifications');
}

export function useUnreadCount() {
  return useApiQuery('/notifications/unread-count').data?.unreadCount ?? 0;
}

export function useMarkNotificationRead() {
  // Opening the target matters more than the read mark, so a failure here stays silent.
  return useApiMutation((id) => client.post(`/notifications/${id}/read`), {
    showsErrorToast: false,
  });
}

/** Runs in the background, so it refreshes only the inbox and a failure stays silent. */
export function useMarkTargetRead() {
  return useMutation({
    mutationFn: (targetId) => client.post('/notifications/read', { targetId }),
    onSuccess: () => invalidatePath('/notifications'),
  });
}

export function useMarkAllNotificationsRead() {
  return useApiMutation(() => client.post('/notifications/read'));
}

export function useNotificationSettings() {
  return useApiQuery('/me/notification-settings');
}

export function useUpdateNotificationSetting(kind) {
  return useApiMutation(
    async (changes) => {
      await client.patch(`/me/notification-settings/${kind}`, changes);
      // Staying pending until the list is fresh keeps the switch from jumping back.
      await invalidatePath('/me/notification-settings');
    },
    { refetchesScreen: false },
  );
}
