import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../api/notifications';
import CountBadge, { appendUnreadCount } from '../components/CountBadge';
import IconButton from '../components/IconButton';
import styles from '../styles/notifications/unreadStyles';

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={appendUnreadCount('Notifications', unreadCount)}
      isOnDark
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.iconCorner} />
    </IconButton>
  );
}
