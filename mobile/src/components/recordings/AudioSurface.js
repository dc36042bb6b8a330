import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import StageMessage from './StageMessage';

const BACKGROUND_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock screen controls require exclusive audio focus.
  interruptionMode: 'doNotMix',
};
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

export default function AudioSurface({ ref, url, session, status, rate, onStatus, onError }) {
  const player = useAudioPlayer(url);
  // loading, seeking, started or stopped. Only a started player's position is the user's.
  const phaseRef = useRef('loading');
  // A position reported during a seek would undo some of a quick series of skips.
  const pendingSeekCountRef = useRef(0);

  async function seekTo(seconds) {
    pendingSeekCountRef.current++;
    // Both tolerances default to infinity on iOS.
    await player.seekTo(seconds, 0, 0);
    pendingSeekCountRef.current--;
  }

  useImperativeHandle(ref, () => ({
    play: () => phaseRef.current === 'started' && player.play(),
    pause: () => player.pause(),
    seekTo,
  }));

  const startPlayback = useEffectEvent(() => {
    phaseRef.current = 'started';
    const metadata = { title: session.title, artist: session.courseTitle };
    player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    if (status.isPlaying) player.play();
  });

  const reportError = useEffectEvent(() => {
    if (phaseRef.current !== 'stopped') onError();
    phaseRef.current = 'stopped';
  });

  const preparePlayback = useEffectEvent(async () => {
    phaseRef.current = 'seeking';
    await Promise.all([setAudioModeAsync(BACKGROUND_AUDIO_MODE), seekTo(status.seconds)]);
    // Leaving during the seek releases the player, and a released player throws on every call.
    if (phaseRef.current === 'seeking') startPlayback();
  });

  const handleUpdate = useEffectEvent(({ error, isLoaded, currentTime, playing, isBuffering }) => {
    if (error) reportError();
    else if (phaseRef.current === 'loading' && isLoaded) {
      preparePlayback().catch(() => reportError());
    } else if (phaseRef.current === 'started' && pendingSeekCountRef.current === 0) {
      // On iOS and the web, `playing` is also false while the player waits for data.
      onStatus({ seconds: currentTime, isPlaying: playing || !player.paused, isBuffering });
    }
  });

  useEffect(() => {
    phaseRef.current = 'loading';
    const subscription = player.addListener('playbackStatusUpdate', (update) =>
      handleUpdate(update),
    );
    if (player.isLoaded) handleUpdate(player.currentStatus);
    return () => {
      phaseRef.current = 'stopped';
      subscription.remove();
    };
  }, [player]);

  useEffect(() => {
    player.setPlaybackRate(rate, 'high');
  }, [player, rate]);

  const isWaiting = status.isPlaying && status.isBuffering;
  return (
    <StageMessage
      icon="headset-outline"
      message={isWaiting ? 'Loading the sound…' : 'Sound only. You can lock your screen.'}
    />
  );
}
