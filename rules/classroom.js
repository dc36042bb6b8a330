import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './dates.js';
import { createRequiredTextField, createTextField, idField } from './fields.js';

export const RECONNECT_TIMEOUT_MS = 30 * SECOND_MS;
export const TEACHER_ABSENCE_TIMEOUT_MS = 10 * MINUTE_MS;
export const MAX_CLASS_MESSAGE_LENGTH = 300;
export const MAX_POLL_QUESTION_LENGTH = 150;
export const SLOW_CHAT_SECONDS = 30;
export const REMOVAL_MESSAGE = 'The teacher removed you from this class.';
export const POLL_OPTIONS = ['A', 'B', 'C', 'D'];

export const classEventSchema = z.object({ sessionId: idField });
export const classJoinSchema = classEventSchema.extend({ isReconnect: z.boolean().default(false) });
export const studentEventSchema = classEventSchema.extend({ studentId: idField });

export const classMessageSchema = classEventSchema.extend({
  // Chosen by the sender, so that a retry cannot post twice.
  messageId: idField.optional(),
  text: createRequiredTextField(MAX_CLASS_MESSAGE_LENGTH, 'Type a message.'),
});
export const messageDeletionSchema = classEventSchema.extend({ messageId: idField });
export const chatModeSchema = classEventSchema.extend({
  chatMode: z.enum(['open', 'slow', 'closed']),
});

export const newPollSchema = classEventSchema.extend({
  question: createTextField(MAX_POLL_QUESTION_LENGTH).default(''),
});
export const pollEventSchema = classEventSchema.extend({ pollId: idField });
export const pollVoteSchema = pollEventSchema.extend({
  optionIndex: z.int().min(0).lt(POLL_OPTIONS.length),
});
