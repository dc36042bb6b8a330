import { canStartSession, EARLY_START_MIN } from '@frontbench/rules/sessions';
import { useWindowDimensions, View } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import WebFrame from '../../device/WebFrame';
import { useNow } from '../../hooks/useNow';
import styles, { VIDEO_ASPECT_RATIO } from '../../styles/classroom/stageStyles';
import { CONTENT_MAX_WIDTH, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Screen from '../Screen';

// The device choices, the level meter and the advice below the preview.
const SETTINGS_HEIGHT = 190;

function describeStart(session, canStart) {
  if (!canStart) return `You can start this class ${EARLY_START_MIN} minutes before its time.`;
  const recordingNote = session.isRecordingEnabled
    ? 'and recording begins'
    : 'but nothing is recorded';
  return `When you start, students are notified ${recordingNote}.`;
}

/** The teacher's camera and microphone check. */
export default function DeviceCheck({ session, startSession }) {
  const canStart = canStartSession(session, useNow(5000));
  const columnWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);
  const previewHeight = (columnWidth - 2 * spacing.lg) / VIDEO_ASPECT_RATIO;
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
      <View style={{ height: previewHeight + SETTINGS_HEIGHT }}>
        <WebFrame
          url={resolveServerUrl('/pages/room/check.html')}
          title="Camera and microphone check"
          style={styles.pageSurface}
        />
      </View>
    </Screen>
  );
}
