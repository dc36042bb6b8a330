import { addCachedMessage, markCachedMessagesRead } from '../../api/chat';
import { invalidatePath } from '../../api/hooks';
import { useSocketEvent } from '../../api/socket';

export default function ChatListener() {
  useSocketEvent('chat:message', addCachedMessage);
  useSocketEvent('chat:read', markCachedMessagesRead);
  // Events are not replayed, so a reconnection fetches what was missed.
  useSocketEvent('connect', () => invalidatePath('/chats'));
  return null;
}
