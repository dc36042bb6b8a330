import { canStartSession, EARLY_START_MIN } from '@frontbench/rules/sessions';
import { View } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import { useNow } from '../../hooks/useNow';
import styles from '../../styles/classroom/stageStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Screen from '../Screen';
import WebFrame from '../../device/WebFrame';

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
  return (
    <Screen
      title={session.title}
      subtitle="Check your camera and microphone"
      isScrollable={false}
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
      <View style={[layout.column, layout.fill]}>
        <WebFrame
          url={resolveServerUrl('/pages/room/check.html')}
          title="Camera and microphone check"
          style={styles.pageSurface}
        />
      </View>
    </Screen>
  );
}
