import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { layout } from '../styles/layout';

const LOCAL_PAGE_PROPS = { allowFileAccess: true, originWhitelist: ['file://*'], textZoom: 100 };

/**
 * Shows a server or file:// page and exchanges JSON messages with it (see pages/hostBridge.js).
 * `ref.postMessage(message)` sends and `onMessage(message)` receives.
 */
export default function WebFrame({ ref, url, title, onMessage, onError, style }) {
  const webViewRef = useRef(null);
  // A web view whose renderer process was killed under memory pressure must be recreated.
  const [crashCount, setCrashCount] = useState(0);
  const handleCrash = () => setCrashCount((count) => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)),
  }));

  return (
    <WebView
      key={crashCount}
      ref={webViewRef}
      source={{ uri: url }}
      {...(url.startsWith('file:') && LOCAL_PAGE_PROPS)}
      aria-label={title}
      style={[layout.fill, style]}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage?.(JSON.parse(nativeEvent.data))}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={handleCrash}
      onContentProcessDidTerminate={handleCrash}
    />
  );
}
