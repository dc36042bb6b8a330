import { addPlayedRange } from '@frontbench/rules/recordings';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { savePosition } from '../../api/classroom';
import { invalidatePath } from '../../api/hooks';

const SAVE_INTERVAL_SECONDS = 5;

/** Returns a ref to the ranges of the recording that have been played, as opposed to skipped. */
function usePlayedRangesRef(seconds, isAdvancing) {
  const playedRangesRef = useRef([]);
  const previousReadingRef = useRef(null);
  useEffect(() => {
    const reading = { seconds, isAdvancing, timeMs: performance.now() };
    const previousReading = previousReadingRef.current ?? reading;
    playedRangesRef.current = addPlayedRange(playedRangesRef.current, previousReading, reading);
    previousReadingRef.current = reading;
  }, [seconds, isAdvancing]);
  return playedRangesRef;
}

/** Saves the position as playback advances, on a pause or a seek, and on leaving. */
export function usePositionSaver(sessionId, { seconds, isPlaying, isBuffering }) {
  const position = Math.floor(seconds);
  const playedRangesRef = usePlayedRangesRef(position, isPlaying && !isBuffering);
  const savedPositionRef = useRef(position);
  const queuedPositionRef = useRef(position);
  const lastRequestRef = useRef(Promise.resolve());

  const sendCurrentPosition = useEffectEvent(async () => {
    if (position === savedPositionRef.current) return;
    try {
      await savePosition(sessionId, { seconds: position, playedRanges: playedRangesRef.current });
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
