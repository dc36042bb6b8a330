import { useMarkNotificationRead } from '../api/notifications';
import { showErrorToast } from '../components/toasts';
import { resolveNotificationTarget } from '../navigation/registry';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { useUser } from '../stores/authStore';

export function useOpenNotification() {
  const user = useUser();
  const openScreen = useOpenScreen();
  const markRead = useMarkNotificationRead();
  return (notification) => {
    if (!notification.readAt) markRead.mutate(notification.id);
    const destination = resolveNotificationTarget(notification.target, user);
    if (destination) openScreen(...destination);
    else showErrorToast('This is no longer available.');
  };
}
