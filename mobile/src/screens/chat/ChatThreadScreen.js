import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useMarkThreadRead, useMessages, useThread } from '../../api/chat';
import { useIsOnline } from '../../api/hooks';
import { describeContact } from '../../components/chat/describeContact';
import MessageList from '../../components/chat/MessageList';
import ThreadComposer from '../../components/chat/ThreadComposer';
import EmptyState from '../../components/EmptyState';
import QueryState, { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import StaleDataNotice from '../../components/StaleDataNotice';
import { useUser } from '../../stores/authStore';

/** Sends a read mark for `messageId` once the user can see it. */
function useReadMark(threadId, messageId) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkThreadRead(threadId);
  useEffect(() => {
    if (messageId && isScreenFocused && isAppActive && isOnline) markRead(messageId);
  }, [messageId, isScreenFocused, isAppActive, isOnline, markRead]);
}

export default function ChatThreadScreen({ route }) {
  const { threadId } = route.params;
  const user = useUser();
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const thread = hasUsableData(threadQuery) ? threadQuery.data : null;
  const hasMessages = hasUsableData(messagesQuery) && messagesQuery.data.items.length > 0;
  const newestUnread = messagesQuery.data?.items.find(
    ({ senderId, readAt }) => senderId !== user.id && !readAt,
  );
  useReadMark(threadId, newestUnread?.id);

  function renderMessages() {
    if (hasMessages) return <MessageList query={messagesQuery} />;
    return (
      <EmptyState
        icon="chatbubble-outline"
        title="Say hello"
        message={`This chat is between you and ${thread.contactName}. Your phone number stays private.`}
      />
    );
  }

  return (
    <Screen
      title={thread?.contactName ?? 'Chat'}
      subtitle={thread && describeContact(thread, user)}
      query={threadQuery}
      isScrollable={!hasMessages}
      footer={
        thread && (
          <>
            <StaleDataNotice query={messagesQuery} />
            <ThreadComposer thread={thread} messages={messagesQuery.data?.items} />
          </>
        )
      }
    >
      {() => <QueryState query={messagesQuery}>{renderMessages}</QueryState>}
    </Screen>
  );
}
