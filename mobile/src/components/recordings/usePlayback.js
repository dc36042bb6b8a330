import { getResumeSeconds, PLAYBACK_RATES } from '@frontbench/rules/recordings';
import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { usePositionSaver } from './usePositionSaver';

// A second error this soon after a new link was fetched is not caused by the link's expiry.
const LINK_RENEWAL_COOLDOWN_MS = 30_000;

/**
 * The state shared by the video and the audio surface. A surface takes `surfaceProps`, starts from
 * `status`, reports a new one through `onStatus`, and exposes play, pause and seekTo.
 */
export function usePlayback(sessionId, linksQuery, savedSeconds) {
  const { durationSeconds } = linksQuery.data;
  const surfaceRef = useRef(null);
  const renewedAtRef = useRef(0);
  const [rate, setRate] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const [status, setStatus] = useState({
    seconds: getResumeSeconds(savedSeconds, durationSeconds),
    isPlaying: true,
    isBuffering: true,
  });
  usePositionSaver(sessionId, status);

  async function renewLinks() {
    renewedAtRef.current = Date.now();
    const { isError } = await linksQuery.refetch();
    setHasFailed(isError);
  }

  function handleError() {
    if (Date.now() - renewedAtRef.current < LINK_RENEWAL_COOLDOWN_MS) setHasFailed(true);
    else renewLinks();
  }

  function seekTo(targetSeconds) {
    const seconds = clamp(targetSeconds, 0, durationSeconds);
    setStatus((current) => ({ ...current, seconds }));
    surfaceRef.current?.seekTo(seconds);
  }

  function togglePlaying() {
    // A surface that is still loading reads this when it starts.
    setStatus((current) => ({ ...current, isPlaying: !status.isPlaying }));
    if (status.isPlaying) {
      surfaceRef.current?.pause();
      return;
    }
    if (getResumeSeconds(status.seconds, durationSeconds) === 0) seekTo(0);
    surfaceRef.current?.play();
  }

  return {
    ...status,
    durationSeconds,
    rate,
    hasFailed,
    renewLinks,
    seekTo,
    togglePlaying,
    cycleRate: () => setRate(PLAYBACK_RATES.find((option) => option > rate) ?? PLAYBACK_RATES[0]),
    surfaceProps: {
      ref: surfaceRef,
      status,
      rate,
      onStatus: setStatus,
      onError: handleError,
    },
  };
}
