import { AppState } from 'react-native';

const launchId = Math.random();

export function readClocks() {
  return {
    launchId,
    // React Native counts from system boot, so this runs on while the app is closed.
    monotonicMs: performance.now(),
    wallMs: Date.now(),
    isForeground: AppState.currentState !== 'background',
  };
}
