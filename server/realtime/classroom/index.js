import { classEventSchema, classJoinSchema } from '@frontbench/rules/classroom';
import { mapValues } from 'es-toolkit/object';
import { assertRole } from '../../services/access/index.js';
import { createClassEndedError } from '../../services/classroom/admission.js';
import { listRecentMessages } from '../../services/classroom/chat.js';
import { findOwnVote } from '../../services/classroom/polls.js';
import { createMemberEvents } from './memberEvents.js';
import { createMembership } from './membership.js';

export function createClassroomChannel(context) {
  const membership = createMembership(context);

  async function joinClass(socket, request) {
    const { sessionId, user, localClass } = await membership.joinClass(socket, request);
    const messages = await listRecentMessages(context, sessionId);
    const ownVote = await findOwnVote(context, sessionId, user.id);
    const state = await localClass.getState();
    if (!state) throw createClassEndedError();
    return { state, messages, ownVote };
  }

  const memberEvents = mapValues(createMemberEvents(context), ({ roles, schema, handle }) => ({
    schema,
    async handle(socket, payload) {
      const member = await membership.getMember(socket, payload.sessionId);
      assertRole(member.user, ...roles);
      return handle(member, payload);
    },
  }));

  return {
    events: {
      'class:join': { schema: classJoinSchema, handle: joinClass },
      'class:leave': { schema: classEventSchema, handle: membership.leaveClass },
      ...memberEvents,
    },
    close: membership.close,
  };
}
