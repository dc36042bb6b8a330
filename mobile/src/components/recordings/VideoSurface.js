import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { resolveServerUrl } from '../../api/client';
import MediaFrame from '../classroom/MediaFrame';

export default function VideoSurface({ ref, url, seconds, rate, onStatus, onError }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const frameRef = useRef(null);
  const postMessage = (message) => frameRef.current?.postMessage(message);

  useImperativeHandle(ref, () => ({
    play: () => postMessage({ type: 'play' }),
    pause: () => postMessage({ type: 'pause' }),
    seekTo: (targetSeconds) => postMessage({ type: 'seek', seconds: targetSeconds }),
  }));

  useEffect(() => {
    postMessage({ type: 'setRate', rate });
  }, [rate]);

  const messageHandlers = {
    ready: () => postMessage({ type: 'load', url, seconds, rate }),
    status: onStatus,
    error: onError,
  };

  return (
    <MediaFrame
      ref={frameRef}
      url={resolveServerUrl('/pages/player/')}
      title="Class recording"
      onMessage={({ type, ...details }) => messageHandlers[type]?.(details)}
    />
  );
}
