import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import SessionBadge from '../batches/SessionBadge';
import Button from '../Button';
import Card from '../Card';

/** A session that the user can enter now. */
export default function ClassCard({ session }) {
  const navigation = useNavigation();
  const { formatTime } = useDateFormat();
  const isLive = session.status === 'live';
  return (
    <Card tone="cream">
      <View style={layout.tightStack}>
        <SessionBadge session={session} />
        <AppText variant="title">{session.title}</AppText>
        <AppText variant="caption">
          {joinDetails(
            session.courseTitle,
            session.batchName,
            isLive ? `${session.participantCount} attending` : formatTime(session.startAt),
          )}
        </AppText>
      </View>
      <Button
        label={isLive ? 'Join class' : 'Start class'}
        requiresNetwork
        onPress={() => navigation.navigate('LiveClass', { sessionId: session.id })}
      />
    </Card>
  );
}
