import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export default function WebFrame({ ref, url, title, onMessage, style }) {
  const frameRef = useRef(null);
  const { origin } = new URL(url, window.location.href);

  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      frameRef.current?.contentWindow.postMessage(JSON.stringify(message), origin),
  }));

  const handleMessage = useEffectEvent((event) => {
    const isFromFrame = event.source === frameRef.current?.contentWindow && event.origin === origin;
    if (isFromFrame) onMessage?.(JSON.parse(event.data));
  });

  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={[layout.fill, style]}>
      <iframe
        ref={frameRef}
        src={url}
        title={title}
        style={FRAME_STYLE}
        allow="autoplay; camera; microphone; display-capture; fullscreen"
      />
    </View>
  );
}
