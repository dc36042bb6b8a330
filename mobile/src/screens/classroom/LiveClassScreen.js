import { isStaff } from '@frontbench/rules/roles';
import { useState } from 'react';
import { useStartSession } from '../../api/classroom';
import { useSession } from '../../api/sessions';
import ClassRoom from '../../components/classroom/ClassRoom';
import DeviceCheck from '../../components/classroom/DeviceCheck';
import SessionStatusMessage from '../../components/classroom/SessionStatusMessage';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';

const STATUS_POLL_INTERVAL_MS = 5000;

/** Polls while the class has yet to start, or its recording is being prepared. */
function getRefetchInterval({ state: { data: session } }) {
  const isWaiting =
    session?.status === 'scheduled' || (session?.status === 'ended' && session.isRecordingEnabled);
  return isWaiting && STATUS_POLL_INTERVAL_MS;
}

export default function LiveClassScreen({ route }) {
  const { sessionId } = route.params;
  const user = useUser();
  const sessionQuery = useSession(sessionId, { refetchInterval: getRefetchInterval });
  const startSession = useStartSession(sessionId);
  const session = sessionQuery.data;
  // Once entered, the room stays mounted: it has to stop the recorder before it closes.
  const [entryCount, setEntryCount] = useState(0);
  if (entryCount === 0 && (session?.status === 'live' || startSession.isSuccess)) setEntryCount(1);

  if (session && entryCount > 0) {
    return (
      <ClassRoom
        key={entryCount}
        session={session}
        isStartedHere={startSession.isSuccess}
        onRejoin={() => setEntryCount(entryCount + 1)}
      />
    );
  }
  if (isStaff(user) && session?.status === 'scheduled' && !session.cancelledAt) {
    return <DeviceCheck session={session} startSession={startSession} />;
  }
  return (
    <Screen title={session?.title ?? 'Live class'} query={sessionQuery}>
      {() => <SessionStatusMessage session={session} />}
    </Screen>
  );
}
