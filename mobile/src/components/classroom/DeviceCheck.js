import { canStartSession, EARLY_START_MIN } from '@frontbench/rules/sessions';
import { useState } from 'react';
import { resolveServerUrl } from '../../api/client';
import WebFrame from '../../device/WebFrame';
import { useNow } from '../../hooks/useNow';
import styles from '../../styles/classroom/stageStyles';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

function describeStart(session, canStart) {
  if (!canStart) return `You can start this class ${EARLY_START_MIN} minutes before its time.`;
  const recordingNote = session.isRecordingEnabled
    ? 'and recording begins'
    : 'but nothing is recorded';
  return `When you start, students are notified ${recordingNote}.`;
}

function DevicePreview() {
  const [hasFailed, setHasFailed] = useState(false);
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
    <WebFrame
      url={resolveServerUrl('/pages/room/check.html')}
      title="Camera and microphone check"
      style={styles.pageSurface}
      onError={() => setHasFailed(true)}
    />
  );
}

/** The teacher's camera and microphone check. */
export default function DeviceCheck({ session, startSession }) {
  const canStart = canStartSession(session, useNow(5000));
  return (
    <Screen
      title={session.title}
      subtitle="Check your camera and microphone"
      isScrollable={false}
      footer={
        <>
          <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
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
