import { View } from 'react-native';
import { useThreads } from '../../api/chat';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import { describeContact } from '../../components/chat/describeContact';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/chat/chatStyles';
import { colors } from '../../styles/theme';

const EMPTY_MESSAGES = {
  parent: 'Tap New chat to write to one of your child’s teachers.',
  teacher: 'Messages from your students’ parents appear here. Tap New chat to write first.',
  admin: 'Chats are private to a parent and a teacher. You see only those of batches you teach.',
};

function ThreadRow({ thread, onPress }) {
  const user = useUser();
  const { formatTimeAgo } = useDateFormat();
  const { contactName, lastMessage, unreadCount } = thread;
  return (
    <ListRow
      leading={<Avatar name={contactName} photoUrl={thread.contactPhotoUrl} size={48} />}
      title={contactName}
      subtitle={describeContact(thread, user)}
      trailing={
        <View style={styles.threadStatus}>
          <AppText variant="caption">{formatTimeAgo(thread.lastMessageAt)}</AppText>
          <View>{unreadCount > 0 && <Badge tone="gold" label={`${unreadCount} new`} />}</View>
        </View>
      }
      onPress={onPress}
    >
      <AppText numberOfLines={1} color={unreadCount > 0 ? colors.ink : colors.inkMuted}>
        {lastMessage.senderId === user.id && 'You: '}
        {lastMessage.text ?? 'Photo'}
      </AppText>
    </ListRow>
  );
}

export default function ChatsScreen({ navigation }) {
  const { role } = useUser();
  return (
    <Screen
      title="Chat"
      isScrollable={false}
      headerActions={
        <Button
          variant="header"
          isCompact
          icon="create-outline"
          label="New chat"
          onPress={() => navigation.navigate('NewChat')}
        />
      }
    >
      <PagedList
        query={useThreads()}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onPress={() => navigation.navigate('ChatThread', { threadId: thread.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message={EMPTY_MESSAGES[role]}
          />
        }
      />
    </Screen>
  );
}
