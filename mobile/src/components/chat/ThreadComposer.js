import { MAX_CHAT_MESSAGE_LENGTH } from '@frontbench/rules/chat';
import { useEffect } from 'react';
import { sendMessage } from '../../api/chat';
import {
  EMPTY_DRAFT,
  removeSentContent,
  updateStoredDraft,
  useStoredDraft,
} from '../../stores/messageDraftStore';
import MessageComposer from '../MessageComposer';
import Notice from '../Notice';

/** Clears a draft that can no longer be sent, or that arrived although its reply was lost. */
function useDraftCleanup({ id: threadId, canSend }, messages) {
  const { attempt } = useStoredDraft(threadId);
  const sentMessage = attempt && messages.find(({ clientId }) => clientId === attempt.clientId);
  const sentClientId = sentMessage?.clientId;
  useEffect(() => {
    if (sentClientId)
      updateStoredDraft(threadId, (draft) => removeSentContent(draft, sentClientId));
    if (!canSend) updateStoredDraft(threadId, () => EMPTY_DRAFT);
  }, [threadId, canSend, sentClientId]);
}

export default function ThreadComposer({ thread, messages = [] }) {
  useDraftCleanup(thread, messages);
  if (!thread.canSend) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="This chat is closed, because the parent link or the teaching has ended."
      />
    );
  }
  return (
    <MessageComposer
      placeholder="Write a message"
      maxLength={MAX_CHAT_MESSAGE_LENGTH}
      draftKey={thread.id}
      allowsPhoto
      onSend={(message) => sendMessage(thread.id, message)}
    />
  );
}
