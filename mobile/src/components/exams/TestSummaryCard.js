import { formatCount, joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';
import TestBadge from './TestBadge';

export default function TestSummaryCard({ test, status, attempt, children }) {
  const { formatDayAndTime } = useDateFormat();
  return (
    <Card tone="cream">
      <TestBadge status={status} attempt={attempt} />
      <View style={layout.tightStack}>
        <AppText variant="title">{test.title}</AppText>
        <AppText>
          {joinDetails(
            formatCount(test.questionCount, 'question'),
            formatCount(test.maxScore, 'mark'),
            `${test.durationMin} min`,
          )}
        </AppText>
        <AppText variant="caption">
          {formatDayAndTime(test.opensAt)} – {formatDayAndTime(test.closesAt)}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
