import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useIsOnline } from '../../api/hooks';
import Button from '../Button';
import AudioSurface from './AudioSurface';
import StageMessage from './StageMessage';
import VideoSurface from './VideoSurface';

export default function PlayerStage({ session, linksQuery, playback, isListening }) {
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    focusManager.subscribe,
    () => !focusManager.isFocused(),
  );
  // A phone cannot restart sound from the background, so the buffer has to bridge a short drop.
  if (!isOnline && !(isListening && isInBackground)) {
    return (
      <StageMessage
        icon="cloud-offline-outline"
        message="Recordings play only while you are online."
      />
    );
  }
  if (playback.hasFailed) {
    return (
      <StageMessage
        icon="alert-circle-outline"
        message="The recording could not be played."
        action={<Button variant="gold" isCompact label="Try again" onPress={playback.renewLinks} />}
      />
    );
  }
  const Surface = isListening ? AudioSurface : VideoSurface;
  const { audioUrl, videoUrl } = linksQuery.data;
  return (
    <Surface
      key={linksQuery.dataUpdatedAt}
      {...playback.surfaceProps}
      session={session}
      url={isListening ? audioUrl : videoUrl}
    />
  );
}
