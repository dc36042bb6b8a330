import * as schemas from '@frontbench/rules/classroom';
import { MEMBER_ROLES, STAFF_ROLES } from '@frontbench/rules/roles';
import { emitToRooms } from '../../services/broadcast.js';
import { deleteMessage, postMessage, setChatMode } from '../../services/classroom/chat.js';
import { getClassRoom } from '../../services/classroom/connections.js';
import { removeFromClass } from '../../services/classroom/eviction.js';
import * as hands from '../../services/classroom/hands.js';
import { castVote, closePoll, hidePoll, startPoll } from '../../services/classroom/polls.js';
import { createRateLimit } from '../../services/rateLimit.js';

const STUDENT_ROLES = ['student'];

/** The events of a socket that is in a class: `{ roles, schema, handle(member, payload) }`. */
export function createMemberEvents(context) {
  const enforceMessageLimit = createRateLimit({
    count: 10,
    seconds: 10,
    message: 'You are sending messages too quickly. Wait a few seconds.',
  });

  function defineHandEvent(roles, schema, changeHand) {
    async function handle({ localClass, user }, { sessionId, studentId = user.id }) {
      await changeHand(context, sessionId, studentId);
      localClass.publishChange('hands');
    }
    return { roles, schema, handle };
  }

  function defineStateEvent(roles, schema, changeState) {
    async function handle({ localClass, user }, payload) {
      const result = await changeState(context, { ...payload, userId: user.id });
      localClass.publishChange('state');
      return result;
    }
    return { roles, schema, handle };
  }

  return {
    'hand:raise': defineHandEvent(STUDENT_ROLES, schemas.classEventSchema, hands.raiseHand),
    'hand:lower': defineHandEvent(STUDENT_ROLES, schemas.classEventSchema, hands.lowerHand),
    'hand:allow': defineHandEvent(STAFF_ROLES, schemas.studentEventSchema, hands.allowHand),
    'hand:mute': defineHandEvent(STAFF_ROLES, schemas.studentEventSchema, hands.muteHand),
    'hand:dismiss': defineHandEvent(STAFF_ROLES, schemas.studentEventSchema, hands.dismissHand),
    'poll:start': defineStateEvent(STAFF_ROLES, schemas.newPollSchema, startPoll),
    'poll:vote': defineStateEvent(STUDENT_ROLES, schemas.pollVoteSchema, castVote),
    'poll:close': defineStateEvent(STAFF_ROLES, schemas.pollEventSchema, closePoll),
    'poll:hide': defineStateEvent(STAFF_ROLES, schemas.pollEventSchema, hidePoll),
    'class:set-chat-mode': defineStateEvent(STAFF_ROLES, schemas.chatModeSchema, setChatMode),

    'class:send-message': {
      roles: MEMBER_ROLES,
      schema: schemas.classMessageSchema,
      async handle({ localClass, user }, payload) {
        await enforceMessageLimit(user.id);
        const message = await postMessage(context, user, payload);
        localClass.publishMessage(message);
        return message;
      },
    },

    'class:delete-message': {
      roles: STAFF_ROLES,
      schema: schemas.messageDeletionSchema,
      async handle({ sessionId }, payload) {
        await deleteMessage(context, payload);
        emitToRooms(context, [getClassRoom(sessionId)], 'class:message-deleted', payload);
      },
    },

    'class:remove-student': {
      roles: STAFF_ROLES,
      schema: schemas.studentEventSchema,
      async handle({ localClass }, { sessionId, studentId }) {
        await removeFromClass(context, sessionId, studentId);
        localClass.publishChange('state', 'hands');
      },
    },
  };
}
