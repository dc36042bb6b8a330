import { useEffect, useImperativeHandle, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import styles from '../../styles/classroom/stageStyles';
import { colors } from '../../styles/theme';
import KeepAwake from '../classroom/KeepAwake';
import MediaFrame from '../classroom/MediaFrame';

export default function VideoSurface({ ref, url, status, rate, onStatus, onError }) {
  const { seconds, isPlaying, isBuffering } = status;
  const frameRef = useRef(null);
  const seekIdRef = useRef(0);
  const postMessage = (message) => frameRef.current?.postMessage(message);

  useImperativeHandle(ref, () => ({
    play: () => postMessage({ type: 'play' }),
    pause: () => postMessage({ type: 'pause' }),
    seekTo: (targetSeconds) =>
      postMessage({ type: 'seek', seconds: targetSeconds, seekId: ++seekIdRef.current }),
  }));

  useEffect(() => {
    postMessage({ type: 'setRate', rate });
  }, [rate]);

  const messageHandlers = {
    ready: () =>
      postMessage({ type: 'load', url, seconds, seekId: seekIdRef.current, rate, isPlaying }),
    status({ seekId, ...newStatus }) {
      // A status from before the latest seek would undo some of a quick series of skips.
      if (seekId === seekIdRef.current) onStatus(newStatus);
    },
    error: onError,
  };

  return (
    <>
      <MediaFrame
        ref={frameRef}
        url={resolveServerUrl('/pages/player/')}
        title="Class recording"
        onMessage={({ type, ...details }) => messageHandlers[type]?.(details)}
      />
      {isPlaying && <KeepAwake />}
      {isPlaying && isBuffering && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.gold}
          style={styles.spinner}
        />
      )}
    </>
  );
}
