import { isStaff } from '@frontbench/rules/roles';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { invalidatePath } from '../../api/hooks';
import { useUser } from '../../stores/authStore';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import ClassLayout from './ClassLayout';
import PendingChunksNotice from './PendingChunksNotice';
import SessionStatusMessage from './SessionStatusMessage';
import { useLiveClass } from './useLiveClass';
import { useRoomPage } from './useRoomPage';

/** One visit to a live class, from joining until it ends or the connection is given up. */
export default function ClassRoom({ session, isStartedHere, onRejoin }) {
  const navigation = useNavigation();
  const user = useUser();
  const liveClass = useLiveClass(session.id);
  const room = useRoomPage(session.id, liveClass, isStartedHere);
  const { status } = liveClass;

  useEffect(() => {
    if (status === 'ended') invalidatePath(`/sessions/${session.id}`);
  }, [status, session.id]);

  if (liveClass.isActive || room.recorder.isRecording) {
    return <ClassLayout session={session} liveClass={liveClass} room={room} />;
  }
  return (
    <Screen title={session.title}>
      {isStaff(user) && session.isRecordingEnabled && <PendingChunksNotice />}
      {status === 'ended' && <SessionStatusMessage session={session} />}
      {status === 'refused' && (
        <EmptyState
          icon="exit-outline"
          title="Not in this class"
          message={liveClass.refusalMessage}
          action={<Button label="Go back" onPress={() => navigation.goBack()} />}
        />
      )}
      {status === 'left' && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Left the class"
          message="The connection was lost. Check your network, then rejoin."
          action={<Button label="Rejoin" requiresNetwork onPress={onRejoin} />}
        />
      )}
    </Screen>
  );
}
