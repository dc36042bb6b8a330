import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useUnreadCount } from '../api/notifications';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import styles from '../styles/notifications/unreadStyles';
import { colors } from '../styles/theme';

const MAX_DISPLAYED_COUNT = 99;

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const countText = unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount;
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${countText} unread` : 'Notifications'}
      isOnDark
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={styles.count}>
          <AppText variant="label" color={colors.board} allowFontScaling={false}>
            {countText}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}
