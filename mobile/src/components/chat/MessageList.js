import { joinDetails } from '@frontbench/rules/text';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/chat/chatStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import ChatBubble from '../ChatBubble';
import { getPagingProps } from '../getPagingProps';
import PhotoPreview from '../photos/PhotoPreview';

const MessageItem = memo(function MessageItem({ message, previousSentAt }) {
  const user = useUser();
  const { formatDay, formatTime, toLocalDate } = useDateFormat();
  const { senderId, text, imageUrl, sentAt, readAt } = message;
  const isOwn = senderId === user.id;
  const isFirstOfDay = !previousSentAt || toLocalDate(previousSentAt) !== toLocalDate(sentAt);
  const otherSender = user.role === 'parent' ? 'teacher' : 'other';
  return (
    <View style={styles.message}>
      {isFirstOfDay && (
        <AppText variant="caption" isCentered style={styles.dayLabel}>
          {formatDay(sentAt)}
        </AppText>
      )}
      <ChatBubble
        sender={isOwn ? 'own' : otherSender}
        text={text}
        footnote={joinDetails(formatTime(sentAt), isOwn && (readAt ? 'Read' : 'Sent'))}
      >
        {Boolean(imageUrl) && (
          <PhotoPreview fileUrl={imageUrl} label="Photo" isThumbnail resizeMode="cover" />
        )}
      </ChatBubble>
    </View>
  );
});

/** Shows the newest message at the bottom, and loads earlier pages on scrolling up. */
export default function MessageList({ query }) {
  const messages = query.data.items;
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={messages}
      initialNumToRender={16}
      renderItem={({ item, index }) => (
        <MessageItem message={item} previousSentAt={messages[index + 1]?.sentAt} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.messageList]}
      {...getPagingProps(query, 'Show earlier messages')}
    />
  );
}
