import { addMilliseconds, SECOND_MS } from '@frontbench/rules/dates';
import { useEffect, useState } from 'react';

/** The server's time: the `serverTime` in a query's data, advanced by the monotonic clock. */
export function useServerNow({ data: { serverTime }, dataUpdatedAt }) {
  const [tick, setTick] = useState(null);
  useEffect(() => {
    // Data from the cache may be hours old, and only the wall clock can measure that.
    const receivedAtMs = performance.now() - Math.max(0, Date.now() - dataUpdatedAt);
    const updateTick = () => setTick({ serverTime, elapsedMs: performance.now() - receivedAtMs });
    updateTick();
    const timer = setInterval(updateTick, SECOND_MS);
    return () => clearInterval(timer);
  }, [serverTime, dataUpdatedAt]);
  return addMilliseconds(serverTime, tick?.serverTime === serverTime ? tick.elapsedMs : 0);
}
