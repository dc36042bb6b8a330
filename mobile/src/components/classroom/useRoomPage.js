import { isStaff } from '@frontbench/rules/roles';
import { useCallback, useEffect, useRef, useState } from 'react';
import { fetchRoomAccess, useFileLink, useRoomAccess } from '../../api/classroom';
import { useUser } from '../../stores/authStore';
import { useVideoQualityStore } from '../../stores/videoQualityStore';
import { showErrorToast } from '../toasts';

const INITIAL_PAGE_STATE = { connection: 'connecting', isPresenting: false, microphone: 'off' };
const INITIAL_RECORDER_STATE = { isSupported: true, isRecording: false, pendingCount: 0 };
// The page's `problem` message carries the advice, which differs between phones and browsers.
const MICROPHONE_PROBLEMS = {
  denied: 'The microphone is blocked.',
  missing: 'No microphone was found. Use the chat instead.',
  busy: 'Another app is using the microphone.',
};

/** Keeps the room page, which holds the media and the recorder, in step with `liveClass`. */
export function useRoomPage(sessionId, liveClass, isStartedHere) {
  const user = useUser();
  const frameRef = useRef(null);
  const { quality } = useVideoQualityStore();
  const { data: access } = useRoomAccess(sessionId, liveClass.isActive);
  const fileLink = useFileLink();
  const [pageState, setPageState] = useState(INITIAL_PAGE_STATE);
  const [recorder, setRecorder] = useState(INITIAL_RECORDER_STATE);
  const [isMuted, setIsMuted] = useState(false);
  // Changes whenever the page loads, which sends every setting again.
  const [readyCount, setReadyCount] = useState(0);

  const postMessage = useCallback((message) => frameRef.current?.postMessage(message), []);
  const isMicrophoneOn = isStaff(user) ? !isMuted : liveClass.ownHand?.state === 'allowed';
  const recorderTarget = liveClass.isActive ? access?.recorder : null;

  useEffect(() => {
    if (readyCount > 0) postMessage({ type: 'setQuality', quality });
  }, [postMessage, readyCount, quality]);

  useEffect(() => {
    if (readyCount > 0) postMessage({ type: 'setMicrophone', isOn: isMicrophoneOn });
  }, [postMessage, readyCount, isMicrophoneOn]);

  useEffect(() => {
    if (readyCount === 0) return;
    postMessage({ type: recorderTarget ? 'recorder:start' : 'recorder:stop', ...recorderTarget });
  }, [postMessage, readyCount, recorderTarget]);

  const markReady = () => setReadyCount((count) => count + 1);
  const messageHandlers = {
    state: setPageState,
    'recorder:state': setRecorder,
    'recorder:ready': markReady,
    problem: ({ message }) => showErrorToast(message),
    ready() {
      markReady();
      // A teacher's page presents by itself. An admin's only watches unless asked.
      if (isStartedHere && user.role === 'admin') postMessage({ type: 'present' });
    },
    documentNeeded({ fileId }) {
      const onSuccess = (link) => postMessage({ type: 'restoreDocument', ...link });
      fileLink.mutate(fileId, { onSuccess });
    },
    async ticketNeeded() {
      // After a failure the page asks again.
      const newAccess = await fetchRoomAccess(sessionId).catch(() => null);
      if (newAccess) postMessage({ type: 'ticket', roomUrl: newAccess.roomUrl });
    },
  };

  return {
    ...pageState,
    recorder,
    url: access?.roomUrl,
    frameRef,
    isMuted,
    setIsMuted,
    microphoneProblem: isMicrophoneOn && MICROPHONE_PROBLEMS[pageState.microphone],
    retryMicrophone: () => postMessage({ type: 'setMicrophone', isOn: true }),
    postMessage,
    handleMessage: (message) => messageHandlers[message.type]?.(message),
  };
}
