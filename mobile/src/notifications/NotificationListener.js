import { NavigationContainerRefContext } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function';
import { useContext, useEffect, useEffectEvent } from 'react';
import { queryClient } from '../api/queryClient';
import { showAlertToast } from '../components/toasts';
import { isImmersiveScreen, resolveNotificationTarget } from '../navigation/registry';
import { useUser } from '../stores/authStore';
import { useMarkOpenedRecordRead } from './useMarkOpenedRecordRead';
import { useOpenNotification } from './useOpenNotification';

// One poll can deliver many notifications, and each invalidation would restart every request.
const scheduleRefresh = debounce(
  (refetchType) => queryClient.invalidateQueries({ refetchType }),
  0,
);

function isTargetOnScreen(route, [screenName, params = {}] = []) {
  const hasSameParams = Object.entries(params).every(
    ([name, value]) => route.params?.[name] === value,
  );
  return route.name === screenName && hasSameParams;
}

/** Turns each new notification into a refresh of the visible data and an in-app alert. */
export default function NotificationListener({ notifier }) {
  const user = useUser();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  useMarkOpenedRecordRead(navigationContainer);

  const handleNotification = useEffectEvent((notification) => {
    const route = navigationContainer.getCurrentRoute();
    const isImmersive = isImmersiveScreen(route.name, user.role);
    scheduleRefresh(isImmersive ? 'none' : 'active');

    const destination = resolveNotificationTarget(notification.target, user);
    if (!notification.showsAlert || isImmersive || isTargetOnScreen(route, destination)) return;
    showAlertToast({ ...notification, onPress: () => openNotification(notification) });
  });

  useEffect(
    () => notifier.onMessage((notification) => handleNotification(notification)),
    [notifier],
  );
  useEffect(() => notifier.register(), [notifier]);
  return null;
}
