import { RECONNECT_TIMEOUT_MS, REMOVAL_MESSAGE } from '@frontbench/rules/classroom';
import { useCallback, useEffect, useReducer } from 'react';
import { useIsOnline } from '../../api/hooks';
import { sendSocketRequest, useSocket, useSocketEvent } from '../../api/socket';
import { showErrorToast } from '../toasts';
import { initialLiveClass, reduceLiveClass } from './liveClassReducer';

const JOIN_RETRY_INTERVAL_MS = 4000;

/** Joins while `status` is joining or reconnecting, and gives up after RECONNECT_TIMEOUT_MS. */
function useJoinAttempts(sessionId, status, dispatch) {
  const socket = useSocket();
  const isOnline = useIsOnline();
  const isReconnect = status === 'reconnecting';
  const isJoining = isReconnect || status === 'joining';

  useEffect(() => {
    if (!isJoining) return undefined;
    const timer = setTimeout(() => dispatch({ type: 'timedOut' }), RECONNECT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isJoining, dispatch]);

  useEffect(() => {
    if (!isJoining || !isOnline) return undefined;
    let isCurrent = true;
    async function attemptJoin() {
      try {
        const payload = await sendSocketRequest(socket, 'class:join', { sessionId, isReconnect });
        if (isCurrent) dispatch({ type: 'joined', payload });
      } catch (error) {
        if (!isCurrent || error.isRetryable) return;
        dispatch({ type: error.code === 'class_ended' ? 'ended' : 'refused', payload: error });
      }
    }
    const timer = setInterval(attemptJoin, JOIN_RETRY_INTERVAL_MS);
    socket.on('connect', attemptJoin);
    attemptJoin();
    return () => {
      isCurrent = false;
      clearInterval(timer);
      socket.off('connect', attemptJoin);
    };
  }, [socket, sessionId, isJoining, isReconnect, isOnline, dispatch]);

  // The socket itself notices a lost network only when a ping times out.
  useEffect(() => {
    if (!isOnline) dispatch({ type: 'dropped' });
  }, [isOnline, dispatch]);
}

function useClassEvent(sessionId, eventName, handler) {
  useSocketEvent(eventName, (payload) => {
    if (payload.sessionId === sessionId) handler(payload);
  });
}

/** The class's realtime state (see initialLiveClass) and the requests that change it. */
export function useLiveClass(sessionId) {
  const socket = useSocket();
  const [state, dispatch] = useReducer(reduceLiveClass, initialLiveClass);
  const isActive = ['joining', 'joined', 'reconnecting'].includes(state.status);
  const bindAction = (type) => (payload) => dispatch({ type, payload });

  useSocketEvent('disconnect', bindAction('dropped'));
  useClassEvent(sessionId, 'class:dropped', bindAction('dropped'));
  useClassEvent(sessionId, 'class:state', bindAction('stateReceived'));
  useClassEvent(sessionId, 'class:messages', bindAction('messagesReceived'));
  useClassEvent(sessionId, 'class:message-deleted', bindAction('messageDeleted'));
  useClassEvent(sessionId, 'hand:queue', bindAction('handsReceived'));
  useClassEvent(sessionId, 'hand:state', bindAction('ownHandReceived'));
  useClassEvent(sessionId, 'class:closed', ({ reason }) => {
    if (reason === 'ended') dispatch({ type: 'ended' });
    else dispatch({ type: 'refused', payload: { message: REMOVAL_MESSAGE } });
  });
  useJoinAttempts(sessionId, state.status, dispatch);

  const sendRequest = useCallback(
    (eventName, payload) => sendSocketRequest(socket, eventName, { sessionId, ...payload }),
    [socket, sessionId],
  );

  /** Like sendRequest, but shows a failure as a toast and resolves to whether it succeeded. */
  const sendCommand = useCallback(
    async (eventName, payload) => {
      try {
        await sendRequest(eventName, payload);
        return true;
      } catch (error) {
        showErrorToast(error.message);
        return false;
      }
    },
    [sendRequest],
  );

  useEffect(() => {
    if (!isActive) return undefined;
    return () => {
      // This fails only when the socket is down, which the server treats as leaving.
      sendRequest('class:leave').catch(() => {});
    };
  }, [isActive, sendRequest]);

  return {
    ...state,
    isActive,
    isJoined: state.status === 'joined',
    sendCommand,
    markEnded: bindAction('ended'),
    async sendMessage({ text, clientId }) {
      const message = await sendRequest('class:send-message', { text, messageId: clientId });
      dispatch({ type: 'messagesReceived', payload: { messages: [message] } });
    },
    async castVote(vote) {
      if (await sendCommand('poll:vote', vote)) dispatch({ type: 'voted', payload: vote });
    },
  };
}
