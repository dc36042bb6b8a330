import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncAttempts } from '../../api/attemptSync';
import { useSocketEvent } from '../../api/socket';
import {
  checkpointAttempts,
  invalidateAttempts,
  useAreAttemptsLoaded,
  useAttemptStore,
} from '../../stores/attemptStore';

const CHECKPOINT_INTERVAL_MS = 10_000;

function handleAppStateChange(appState) {
  checkpointAttempts();
  // The student may have answered or submitted on another device in the meantime.
  if (appState === 'active') invalidateAttempts();
}

/** Saves and submits attempts whichever screen is open. Every change to the store starts a sync. */
export default function AttemptSyncTask() {
  const areAttemptsLoaded = useAreAttemptsLoaded();
  useSocketEvent('attempt:deadline', invalidateAttempts);
  // A deadline may have moved while the socket was disconnected.
  useSocketEvent('connect', invalidateAttempts);

  useEffect(() => {
    if (!areAttemptsLoaded) return undefined;
    const unsubscribeFromStore = useAttemptStore.subscribe(syncAttempts);
    const unsubscribeFromNetwork = onlineManager.subscribe(syncAttempts);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const timer = setInterval(checkpointAttempts, CHECKPOINT_INTERVAL_MS);
    checkpointAttempts();
    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clearInterval(timer);
    };
  }, [areAttemptsLoaded]);

  return null;
}
