import { useEffect, useState } from 'react';

async function enterFullScreen() {
  try {
    await document.documentElement.requestFullscreen();
    await window.screen.orientation.lock('landscape');
  } catch {
    // Laptops cannot lock the orientation, and iPhones have neither API; the layout still applies.
  }
}

export function useFullScreen() {
  const [isFullScreen, setIsFullScreen] = useState(false);

  useEffect(() => {
    if (!isFullScreen) return undefined;
    const handleChange = () => setIsFullScreen(Boolean(document.fullscreenElement));
    document.addEventListener('fullscreenchange', handleChange);
    enterFullScreen();
    return () => {
      document.removeEventListener('fullscreenchange', handleChange);
      if (document.fullscreenElement) document.exitFullscreen();
    };
  }, [isFullScreen]);

  return [isFullScreen, setIsFullScreen];
}
