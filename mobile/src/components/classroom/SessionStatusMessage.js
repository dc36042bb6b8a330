import { canStartSession } from '@frontbench/rules/sessions';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import Button from '../Button';
import EmptyState from '../EmptyState';
import KeepAwake from './KeepAwake';

/** What the live class screen says of a session that is not live. */
export default function SessionStatusMessage({ session }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useDateFormat();
  const now = useNow();
  const params = { sessionId: session.id };

  if (session.cancelledAt) {
    const message = 'The timetable shows the next class.';
    return <EmptyState icon="close-circle-outline" title="Class cancelled" message={message} />;
  }
  if (session.status === 'scheduled') {
    return (
      <>
        {/* A phone that has locked its screen would not join when the class starts. */}
        {canStartSession(session, now) && <KeepAwake />}
        <EmptyState
          icon="time-outline"
          title="This class has not started yet"
          message={`${formatDayAndTime(session.startAt)}. Stay here and you will join as soon as the teacher starts.`}
        />
      </>
    );
  }
  if (session.status === 'recorded') {
    return (
      <EmptyState
        icon="play-outline"
        title="The class has ended"
        message="The recording is ready."
        action={
          <Button label="Watch recording" onPress={() => navigation.replace('Recording', params)} />
        }
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="The class has ended"
      message={
        session.isRecordingEnabled
          ? 'A recording appears on the class page once it is ready.'
          : 'This class was not recorded.'
      }
      action={
        <Button label="Open class page" onPress={() => navigation.popTo('SessionDetail', params)} />
      }
    />
  );
}
