import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import ListRow from '../ListRow';
import { describeBatch } from './describeBatch';
import SessionBadge from './SessionBadge';

function describeLength({ durationMin, watchedSeconds, recordingSeconds }) {
  if (!watchedSeconds || !recordingSeconds) return `${durationMin} min`;
  return `${Math.min(100, Math.ceil((100 * watchedSeconds) / recordingSeconds))}% watched`;
}

export default function SessionRow({ session, showsCourse = false }) {
  const navigation = useNavigation();
  const user = useUser();
  const { formatDayAndTime } = useDateFormat();
  const hasBadge = session.status !== 'scheduled' || Boolean(session.cancelledAt);
  return (
    <ListRow
      icon={session.status === 'recorded' ? 'play-outline' : 'videocam-outline'}
      title={session.title}
      subtitle={joinDetails(
        formatDayAndTime(session.startAt),
        showsCourse ? describeBatch(session, user) : describeLength(session),
      )}
      trailing={hasBadge && <SessionBadge session={session} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
