import { canMarkAsHeld } from '@frontbench/rules/attendance';
import { LATE_CHUNK_WINDOW_MS } from '@frontbench/rules/recordings';
import { isStaff } from '@frontbench/rules/roles';
import { canStartSession } from '@frontbench/rules/sessions';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../stores/authStore';
import Button from '../Button';
import Notice from '../Notice';
import RecordingCard from '../recordings/RecordingCard';
import HeldSessionRows from './HeldSessionRows';
import PendingChunksNotice from './PendingChunksNotice';

function MainAction({ session, isTeacher, now }) {
  const navigation = useNavigation();
  const roomButtonProps = {
    icon: 'videocam',
    requiresNetwork: true,
    onPress: () => navigation.navigate('LiveClass', { sessionId: session.id }),
  };

  if (session.status === 'recorded') return <RecordingCard session={session} />;
  if (session.status === 'live') return <Button label="Join class" {...roomButtonProps} />;
  if (session.status === 'ended') {
    return (
      <Notice
        tone="neutral"
        icon="videocam-off-outline"
        message="This class has no recording yet."
      />
    );
  }
  if (!isTeacher) {
    return (
      <Notice
        tone="success"
        icon="time-outline"
        message="You can join once the teacher starts the class."
      />
    );
  }
  return canStartSession(session, now) ? (
    <Button label="Start class" {...roomButtonProps} />
  ) : (
    <Button variant="secondary" label="Check camera and microphone" {...roomButtonProps} />
  );
}

export default function SessionActions({ session }) {
  const isTeacher = isStaff(useUser());
  const isFocused = useIsFocused();
  const now = useNow();
  if (session.cancelledAt) return null;
  const acceptsLateChunks =
    Boolean(session.endedAt) && now - new Date(session.endedAt) < LATE_CHUNK_WINDOW_MS;
  return (
    <>
      {isTeacher && isFocused && acceptsLateChunks && <PendingChunksNotice />}
      <MainAction session={session} isTeacher={isTeacher} now={now} />
      {isTeacher && canMarkAsHeld(session, now) && <HeldSessionRows session={session} />}
    </>
  );
}
