import { useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { showErrorToast } from '../components/toasts';

const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;
const PAYMENT_APP_URL_PATTERN = /^(upi|tez|gpay|phonepe|paytmmp|bhim|credpay):/i;

/** Converts Android's `intent://pay?…#Intent;scheme=upi;…;end` to `upi://pay?…`. */
function unwrapIntentUrl(url) {
  const [, address, scheme] = url.match(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/) ?? [];
  return scheme ? `${scheme}:${address}` : url;
}

function openPaymentApp(url) {
  const appUrl = unwrapIntentUrl(url);
  if (!PAYMENT_APP_URL_PATTERN.test(appUrl)) return;
  Linking.openURL(appUrl).catch(() =>
    showErrorToast('That payment app is not on this phone. Choose another way to pay.'),
  );
}

/** The gateway's hosted page. It has no message bridge to the app. */
export default function PaymentPage({ paymentUrl, returnUrl, onReturn }) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = () => setHasFailed(true);

  function shouldStartLoad({ url }) {
    if (url.startsWith(returnUrl)) onReturn();
    else if (PAGE_URL_PATTERN.test(url)) return true;
    else openPaymentApp(url);
    return false;
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The payment page did not load"
        message="If you have already paid, the receipt will appear by itself."
        action={<Button label="Try again" requiresNetwork onPress={() => setHasFailed(false)} />}
      />
    );
  }
  return (
    <WebView
      source={{ uri: paymentUrl }}
      aria-label="Payment page"
      // The default handling of app links calls canOpenURL, which needs every scheme declared.
      originWhitelist={['*']}
      startInLoadingState
      onShouldStartLoadWithRequest={shouldStartLoad}
      onError={handleFailure}
      onRenderProcessGone={handleFailure}
      onContentProcessDidTerminate={handleFailure}
    />
  );
}
