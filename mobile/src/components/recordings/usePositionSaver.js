import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { savePosition } from '../../api/classroom';
import { invalidatePath } from '../../api/hooks';

const SAVE_INTERVAL_SECONDS = 5;

/** Saves the position as playback advances, on a pause or a seek, and on leaving. */
export function usePositionSaver(sessionId, { seconds, isPlaying }) {
  const position = Math.floor(seconds);
  const savedPositionRef = useRef(position);
  const queuedPositionRef = useRef(position);
  const lastRequestRef = useRef(Promise.resolve());

  const sendCurrentPosition = useEffectEvent(async () => {
    if (position === savedPositionRef.current) return;
    try {
      await savePosition(sessionId, position);
      savedPositionRef.current = position;
    } catch {
      // The next queued save sends the position again.
    }
  });

  // One request at a time: on a poor network, a slow one would overwrite a newer position.
  const queueSave = useEffectEvent(() => {
    queuedPositionRef.current = position;
    lastRequestRef.current = lastRequestRef.current.then(() => sendCurrentPosition());
    return lastRequestRef.current;
  });

  useEffect(() => {
    const isDue = Math.abs(position - queuedPositionRef.current) >= SAVE_INTERVAL_SECONDS;
    if (isDue || !isPlaying) queueSave();
  }, [position, isPlaying]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => queueSave());
    return () => {
      subscription.remove();
      queueSave().then(() => invalidatePath(`/sessions/${sessionId}`));
    };
  }, [sessionId]);
}
