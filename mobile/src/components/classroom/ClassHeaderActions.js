import { formatCount } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/classroom/roomStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import DataSaverButton from './DataSaverButton';
import EndClassButton from './EndClassButton';

function ParticipantCount({ count }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(count, 'student')} attending`}
      style={styles.indicator}
    >
      <Icon name="people" size={18} color={colors.goldOnDark} />
      <AppText color={colors.goldOnDark} maxFontSizeMultiplier={1.2}>
        {count}
      </AppText>
    </View>
  );
}

function RecordingIndicator() {
  return (
    <View
      accessible
      role="img"
      aria-label="Recording"
      style={[styles.indicator, styles.recordingIndicator]}
    >
      <Icon name="ellipse" size={8} color={colors.white} />
      <AppText variant="label" color={colors.white} maxFontSizeMultiplier={1.2}>
        REC
      </AppText>
    </View>
  );
}

export default function ClassHeaderActions({ session, liveClass, room }) {
  const isStudent = useUser().role === 'student';
  const isRecording = room.isPresenting
    ? room.recorder.isRecording
    : session.isRecordingEnabled && room.isTeacherLive;
  return (
    <>
      <View style={styles.indicators}>
        <ParticipantCount count={liveClass.participantCount} />
        {isRecording && <RecordingIndicator />}
      </View>
      {isStudent ? <DataSaverButton /> : <EndClassButton session={session} liveClass={liveClass} />}
    </>
  );
}
