import { useEffect, useState } from 'react';
import WebFrame from '../../device/WebFrame';
import styles from '../../styles/classroom/stageStyles';

const LOAD_TIMEOUT_MS = 15_000;

/** A WebFrame that reloads until its page posts a message: an iframe reports no load failure. */
export default function MediaFrame({ onMessage, ...frameProps }) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setInterval(() => setAttemptCount((count) => count + 1), LOAD_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [hasLoaded]);

  return (
    <WebFrame
      key={attemptCount}
      {...frameProps}
      style={styles.surface}
      onMessage={(message) => {
        setHasLoaded(true);
        onMessage(message);
      }}
    />
  );
}
