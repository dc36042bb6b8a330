import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Receives the JSON text of every message that the app posts to a web view. */
export const postToWebView = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ postMessage: postToWebView }));
  return <View testID="web-view" {...props} />;
}
