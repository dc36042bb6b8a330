import { unionBy } from 'es-toolkit/array';

const MAX_KEPT_MESSAGES = 200;

/** `status` is joining, joined, reconnecting, left, ended or refused. */
export const initialLiveClass = {
  status: 'joining',
  refusalMessage: null,
  participantCount: 0,
  isTeacherPresent: true,
  hasTeacherJoined: false,
  chatMode: 'open',
  poll: null,
  ownVote: null,
  messages: [],
  outdatedMessageIds: [],
  hands: [],
  ownHand: null,
};

function mergeMessages(olderMessages, newerMessages) {
  return unionBy(olderMessages, newerMessages, ({ id }) => id).slice(-MAX_KEPT_MESSAGES);
}

function mergeClassState(current, classState) {
  return {
    ...classState,
    hasTeacherJoined: current.hasTeacherJoined || classState.isTeacherPresent,
  };
}

// Each returns the fields that change.
const transitions = {
  joined: (current, { state, messages, ownVote }) => ({
    ...mergeClassState(current, state),
    status: 'joined',
    ownVote,
    // The history replaces what was received before the drop, some of which may have been deleted.
    messages: mergeMessages(
      messages,
      current.messages.filter(({ id }) => !current.outdatedMessageIds.includes(id)),
    ),
  }),
  dropped: ({ status, messages }) =>
    status === 'joined' && {
      status: 'reconnecting',
      outdatedMessageIds: messages.map(({ id }) => id),
      hands: [],
      ownHand: null,
    },
  timedOut: () => ({ status: 'left' }),
  ended: () => ({ status: 'ended' }),
  refused: (current, { message }) => ({ status: 'refused', refusalMessage: message }),
  stateReceived: mergeClassState,
  handsReceived: (current, { hands }) => ({ hands }),
  ownHandReceived: (current, { hand }) => ({ ownHand: hand }),
  voted: (current, ownVote) => ({ ownVote }),
  messagesReceived: (current, { messages }) => ({
    messages: mergeMessages(current.messages, messages),
  }),
  messageDeleted: ({ messages }, { messageId }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }),
};

export function reduceLiveClass(current, { type, payload }) {
  return { ...current, ...transitions[type](current, payload) };
}
