import { isStaff } from '@frontbench/rules/roles';
import { joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useSession } from '../../api/sessions';
import AppText from '../../components/AppText';
import SessionBadge from '../../components/batches/SessionBadge';
import SessionScheduleRows from '../../components/batches/SessionScheduleRows';
import Card from '../../components/Card';
import SessionActions from '../../components/classroom/SessionActions';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';

export default function SessionDetailScreen({ route }) {
  const user = useUser();
  const sessionQuery = useSession(route.params.sessionId);
  const { formatLongDate, formatTime } = useDateFormat();
  return (
    <Screen title="Class" query={sessionQuery}>
      {(session) => (
        <>
          <Card tone="cream">
            <SessionBadge session={session} />
            <View style={layout.tightStack}>
              <AppText variant="title">{session.title}</AppText>
              <AppText>
                {formatLongDate(session.startAt)}, {formatTime(session.startAt)}
              </AppText>
              <AppText variant="caption">
                {joinDetails(
                  session.courseTitle,
                  session.batchName,
                  `${session.durationMin} min`,
                  session.seriesId && 'Weekly',
                )}
              </AppText>
            </View>
          </Card>
          <SessionActions session={session} />
          {isStaff(user) && session.status === 'scheduled' && !session.cancelledAt && (
            <SessionScheduleRows session={session} />
          )}
        </>
      )}
    </Screen>
  );
}
