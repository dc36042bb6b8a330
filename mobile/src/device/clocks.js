import { AppState } from 'react-native';

// Monotonic readings are comparable only within one launch of the app.
const launchId = Math.random();

export function readClocks() {
  return {
    launchId,
    monotonicMs: performance.now(),
    wallMs: Date.now(),
    isForeground: AppState.currentState !== 'background',
  };
}
