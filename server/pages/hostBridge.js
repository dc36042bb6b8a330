// The page side of the app's WebFrame. The host is a native web view or a parent window, and the
// frame-ancestors policy limits parent windows to the app's own origins.

export function postToHost(message) {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else if (window.parent !== window) window.parent.postMessage(json, '*');
}

export function listenToHost(handleMessage) {
  // Android dispatches on the document and iOS on the window; a capturing listener gets both.
  window.addEventListener(
    'message',
    (event) => {
      const isFromHost = window.ReactNativeWebView || event.source === window.parent;
      if (isFromHost) handleMessage(JSON.parse(event.data));
    },
    { capture: true },
  );
}
