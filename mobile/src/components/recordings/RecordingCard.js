import { formatClockDuration } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

export default function RecordingCard({ session }) {
  const navigation = useNavigation();
  const { id: sessionId, recordingSeconds } = session;
  const watchedSeconds = Math.min(session.watchedSeconds ?? 0, recordingSeconds);
  return (
    <Card>
      <AppText variant="caption">
        {formatClockDuration(watchedSeconds)} of {formatClockDuration(recordingSeconds)} watched
      </AppText>
      <ProgressBar label="Watched" fraction={watchedSeconds / recordingSeconds} />
      <Button
        label="Watch recording"
        icon="play"
        requiresNetwork
        onPress={() => navigation.navigate('Recording', { sessionId })}
      />
      <Button
        variant="secondary"
        label="Listen only"
        icon="headset-outline"
        requiresNetwork
        onPress={() => navigation.navigate('Recording', { sessionId, mode: 'listen' })}
      />
    </Card>
  );
}
