import { View } from 'react-native';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import { layout } from '../../styles/layout';

const KIND_ICONS = {
  classes: 'videocam-outline',
  courses: 'library-outline',
  material: 'book-outline',
  tests: 'timer-outline',
  assignments: 'document-text-outline',
  doubts: 'help-circle-outline',
  announcements: 'megaphone-outline',
  attendance: 'calendar-outline',
  chat: 'chatbubbles-outline',
  fees: 'wallet-outline',
  account: 'person-outline',
};

export default function NotificationsScreen() {
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const { formatTimeAgo } = useDateFormat();
  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      headerActions={
        unreadCount > 0 && (
          <Button
            variant="header"
            isCompact
            label="Mark all read"
            requiresNetwork
            onPress={() => markAllRead.mutate()}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        renderItem={(notification) => (
          <ListRow
            icon={KIND_ICONS[notification.kind]}
            title={notification.title}
            subtitle={notification.body}
            hasChevron={false}
            onPress={() => openNotification(notification)}
          >
            <View style={layout.spreadRow}>
              <AppText variant="caption">{formatTimeAgo(notification.createdAt)}</AppText>
              {!notification.readAt && <Badge tone="gold" label="New" />}
            </View>
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Alerts about classes, tests and announcements appear here."
          />
        }
      />
    </Screen>
  );
}
