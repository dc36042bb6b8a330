import { canStartSession, EARLY_START_MIN } from '@frontbench/rules/sessions';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import WebFrame from '../../device/WebFrame';
import { useNow } from '../../hooks/useNow';
import styles, { VIDEO_ASPECT_RATIO } from '../../styles/classroom/stageStyles';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

// The device choices, the level meter and the advice below the preview.
const SETTINGS_HEIGHT = 190;
// Keeps the level meter in view on a laptop.
const MAX_PREVIEW_HEIGHT = 280;

function describeStart(session, canStart) {
  if (!canStart) return `You can start this class ${EARLY_START_MIN} minutes before its time.`;
  const recordingNote = session.isRecordingEnabled
    ? 'and recording begins'
    : 'but nothing is recorded';
  return `When you start, students are notified ${recordingNote}.`;
}

function DevicePreview() {
  const [hasFailed, setHasFailed] = useState(false);
  const columnWidth = useWindowDimensions().width - 2 * spacing.lg;
  const previewHeight = Math.min(columnWidth / VIDEO_ASPECT_RATIO, MAX_PREVIEW_HEIGHT);
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Could not open the check"
        message="Check your network, then try again."
        action={
          <Button variant="secondary" label="Try again" onPress={() => setHasFailed(false)} />
        }
      />
    );
  }
  return (
    <View style={{ height: previewHeight + SETTINGS_HEIGHT }}>
      <WebFrame
        url={resolveServerUrl('/pages/room/check.html')}
        title="Camera and microphone check"
        style={styles.pageSurface}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

/** The teacher's camera and microphone check. */
export default function DeviceCheck({ session, startSession }) {
  const canStart = canStartSession(session, useNow(5000));
  return (
    <Screen
      title={session.title}
      subtitle="Check your camera and microphone"
      footer={
        <>
          <AppText variant="caption" isCentered>
            {describeStart(session, canStart)}
          </AppText>
          <Button
            label="Start class"
            icon="videocam"
            requiresNetwork
            isDisabled={!canStart}
            isLoading={startSession.isPending}
            onPress={() => startSession.mutate()}
          />
        </>
      }
    >
      <DevicePreview />
    </Screen>
  );
}
