import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { setStatusBarHidden } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** Returns `[isFullScreen, setIsFullScreen]`. Full screen is landscape, with no status bar. */
export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (!isFullScreen) return undefined;
    // A tablet in split view refuses the lock; the layout still fills the window.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => {});
    setStatusBarHidden(true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsFullScreen(false);
      return true;
    });
    return () => {
      subscription.remove();
      setStatusBarHidden(false);
      unlockAsync().catch(() => {});
    };
  }, [isFullScreen]);

  return [isFullScreen, setIsFullScreen];
}
