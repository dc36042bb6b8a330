import { MAX_CLASS_MESSAGE_LENGTH, SLOW_CHAT_SECONDS } from '@frontbench/rules/classroom';
import { isStaff } from '@frontbench/rules/roles';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/classroom/roomStyles';
import { layout } from '../../styles/layout';
import ActionMenu from '../ActionMenu';
import AppText from '../AppText';
import ChatBubble from '../ChatBubble';
import MessageComposer from '../MessageComposer';
import HandButton from './HandButton';
import { createRemoveStudentAction } from './removeStudentAction';

const CHAT_MODE_NOTES = {
  slow: `Slow chat: one message every ${SLOW_CHAT_SECONDS} seconds.`,
  closed: 'The chat is closed to students.',
};

const MessageRow = memo(function MessageRow({ message, sendCommand }) {
  const user = useUser();
  const { id: messageId, authorId, authorName, isFromTeacher, text } = message;
  const isOwn = authorId === user.id;
  const otherSender = isFromTeacher ? 'teacher' : 'other';
  const deleteAction = {
    label: 'Delete message',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => sendCommand('class:delete-message', { messageId }),
  };
  return (
    <View style={[styles.messageRow, isOwn && styles.ownMessageRow]}>
      <ChatBubble
        sender={isOwn ? 'own' : otherSender}
        authorName={!isOwn && authorName}
        text={text}
      />
      {isStaff(user) && (
        <ActionMenu
          title={`${authorName}’s message`}
          actions={[
            deleteAction,
            !isFromTeacher && createRemoveStudentAction(sendCommand, authorId, authorName),
          ]}
        />
      )}
    </View>
  );
});

export default function ClassChat({ liveClass, showsEmptyHint }) {
  const { messages, chatMode, isJoined, sendCommand, sendMessage } = liveClass;
  const isTeacher = isStaff(useUser());
  return (
    <>
      {messages.length === 0 ? (
        <View style={[layout.fill, layout.centered]}>
          {showsEmptyHint && (
            <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
              Messages to the class appear here.
            </AppText>
          )}
        </View>
      ) : (
        <FlatList
          inverted
          tabIndex={0}
          data={[...messages].reverse()}
          renderItem={({ item }) => <MessageRow message={item} sendCommand={sendCommand} />}
          keyboardShouldPersistTaps="handled"
          style={layout.fill}
          contentContainerStyle={styles.messages}
        />
      )}
      <View style={styles.composer}>
        {chatMode !== 'open' && (
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {CHAT_MODE_NOTES[chatMode]}
          </AppText>
        )}
        <MessageComposer
          placeholder="Message the class"
          maxLength={MAX_CLASS_MESSAGE_LENGTH}
          isDisabled={!isJoined || (chatMode === 'closed' && !isTeacher)}
          trailing={!isTeacher && <HandButton liveClass={liveClass} />}
          onSend={sendMessage}
        />
      </View>
    </>
  );
}
