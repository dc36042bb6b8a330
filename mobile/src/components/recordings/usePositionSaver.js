import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { savePosition } from '../../api/classroom';
import { invalidatePath } from '../../api/hooks';

const SAVE_INTERVAL_SECONDS = 5;

/** Saves the position as playback advances, on a pause or a seek, and on leaving. */
export function usePositionSaver(sessionId, { seconds, isPlaying }) {
  const position = Math.floor(seconds);
  const sentPositionRef = useRef(position);
  const hasFailedRef = useRef(false);

  const sendPosition = useEffectEvent(async () => {
    if (position === sentPositionRef.current && !hasFailedRef.current) return;
    sentPositionRef.current = position;
    try {
      await savePosition(sessionId, position);
      hasFailedRef.current = false;
    } catch {
      hasFailedRef.current = true;
    }
  });

  useEffect(() => {
    const isDue = Math.abs(position - sentPositionRef.current) >= SAVE_INTERVAL_SECONDS;
    if (isDue || !isPlaying) sendPosition();
  }, [position, isPlaying]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => sendPosition());
    return () => {
      subscription.remove();
      sendPosition().then(() => invalidatePath(`/sessions/${sessionId}`));
    };
  }, [sessionId]);
}
