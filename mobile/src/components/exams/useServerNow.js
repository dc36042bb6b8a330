import { addMilliseconds, SECOND_MS } from '@frontbench/rules/dates';
import { useEffect, useState } from 'react';

/** The server's time: `serverTime` from a reply, advanced by the device's monotonic clock. */
export function useServerNow(serverTime) {
  const [tick, setTick] = useState(null);
  useEffect(() => {
    const startTime = performance.now();
    const timer = setInterval(
      () => setTick({ serverTime, elapsedMs: performance.now() - startTime }),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [serverTime]);
  return addMilliseconds(serverTime, tick?.serverTime === serverTime ? tick.elapsedMs : 0);
}
