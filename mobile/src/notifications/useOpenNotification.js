import { useMarkNotificationRead } from '../api/notifications';
import { showErrorToast } from '../components/toasts';
import { getStackScreens, getTabScreens, resolveNotificationTarget } from '../navigation/registry';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { useUser } from '../stores/authStore';

/** A notification outlives a change of role, and its screen may belong to the former role. */
function canOpenScreen({ role }, [screenName] = []) {
  return [...getTabScreens(role), ...getStackScreens(role)].some(({ name }) => name === screenName);
}

export function useOpenNotification() {
  const user = useUser();
  const openScreen = useOpenScreen();
  const markRead = useMarkNotificationRead();
  return (notification) => {
    if (!notification.readAt) markRead.mutate(notification.id);
    const destination = resolveNotificationTarget(notification.target, user);
    if (canOpenScreen(user, destination)) openScreen(...destination);
    else showErrorToast('This is no longer available.');
  };
}
