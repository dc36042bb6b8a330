import { joinDetails } from '@frontbench/rules/text';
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
import { hasContent, useStoredDraft } from '../../stores/messageDraftStore';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';

const EMPTY_MESSAGES = {
  parent: 'Tap New chat to write to one of your child’s teachers.',
  teacher: 'Messages from your students’ parents appear here. Tap New chat to write first.',
  admin: 'Chats are private to a parent and a teacher. You see only those of batches you teach.',
};

function MessagePreview({ thread: { id, lastMessage, unreadCount } }) {
  const user = useUser();
  const draft = useStoredDraft(id);
  if (hasContent(draft)) {
    return (
      <AppText numberOfLines={1} color={colors.inkMuted} style={layout.fill}>
        <AppText color={colors.danger}>{draft.attempt ? 'Not sent: ' : 'Draft: '}</AppText>
        {draft.text.trim() || 'Photo'}
      </AppText>
    );
  }
  return (
    <AppText
      numberOfLines={1}
      color={unreadCount > 0 ? colors.ink : colors.inkMuted}
      style={layout.fill}
    >
      {lastMessage.senderId === user.id && 'You: '}
      {lastMessage.text ?? 'Photo'}
    </AppText>
  );
}

function ThreadRow({ thread, onPress }) {
  const user = useUser();
  const { formatTimeAgo } = useDateFormat();
  const { contactName, unreadCount } = thread;
  return (
    <ListRow
      leading={<Avatar name={contactName} photoUrl={thread.contactPhotoUrl} size={48} />}
      title={contactName}
      subtitle={joinDetails(formatTimeAgo(thread.lastMessageAt), describeContact(thread, user))}
      hasChevron={false}
      onPress={onPress}
    >
      <View style={layout.row}>
        <MessagePreview thread={thread} />
        {unreadCount > 0 && <Badge tone="gold" label={`${unreadCount} new`} />}
      </View>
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
