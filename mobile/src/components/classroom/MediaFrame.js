import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import WebFrame from '../../device/WebFrame';
import styles from '../../styles/classroom/stageStyles';
import { colors } from '../../styles/theme';

const LOAD_TIMEOUT_MS = 15_000;
const ERROR_RETRY_DELAY_MS = 3000;

/** A WebFrame that reloads until its page posts a message. */
export default function MediaFrame({ onMessage, ...frameProps }) {
  // loading, loaded or failed.
  const [status, setStatus] = useState('loading');
  const [attemptCount, setAttemptCount] = useState(0);
  const [timeoutMs, setTimeoutMs] = useState(LOAD_TIMEOUT_MS);

  useEffect(() => {
    if (status === 'loaded') return undefined;
    function reloadPage() {
      // An iframe reports no failure, so a timeout can also mean that the network is only slow.
      if (status === 'loading') setTimeoutMs(timeoutMs + LOAD_TIMEOUT_MS);
      setStatus('loading');
      setAttemptCount((count) => count + 1);
    }
    const timer = setTimeout(reloadPage, status === 'failed' ? ERROR_RETRY_DELAY_MS : timeoutMs);
    return () => clearTimeout(timer);
  }, [status, timeoutMs]);

  return (
    <>
      <WebFrame
        key={attemptCount}
        {...frameProps}
        style={styles.surface}
        onError={() => setStatus('failed')}
        onMessage={(message) => {
          setStatus('loaded');
          onMessage(message);
        }}
      />
      {status !== 'loaded' && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.gold}
          style={[styles.spinner, styles.surface]}
        />
      )}
    </>
  );
}
