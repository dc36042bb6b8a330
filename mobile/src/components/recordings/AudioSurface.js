import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import StageMessage from './StageMessage';

const BACKGROUND_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock screen controls require exclusive audio focus.
  interruptionMode: 'doNotMix',
};

export default function AudioSurface({ ref, url, session, seconds, rate, onStatus, onError }) {
  const player = useAudioPlayer(url);
  // loading, seeking or started. Until it has started, the player's position is not the user's.
  const phaseRef = useRef('loading');

  useImperativeHandle(ref, () => player, [player]);

  async function startPlayback() {
    phaseRef.current = 'seeking';
    await setAudioModeAsync(BACKGROUND_AUDIO_MODE);
    await player.seekTo(seconds);
    phaseRef.current = 'started';
    player.setActiveForLockScreen(true, { title: session.title, artist: session.courseTitle });
    player.play();
  }

  const handleStatus = useEffectEvent((status) => {
    if (status.error) onError();
    else if (phaseRef.current === 'loading' && status.isLoaded) startPlayback().catch(onError);
    else if (phaseRef.current === 'started') {
      const { currentTime, playing, isBuffering } = status;
      onStatus({ seconds: currentTime, isPlaying: playing, isBuffering });
    }
  });

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      handleStatus(status),
    );
    if (player.isLoaded) handleStatus(player.currentStatus);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    player.setPlaybackRate(rate, 'high');
  }, [player, rate]);

  return <StageMessage icon="headset-outline" message="Sound only. You can lock your screen." />;
}
