import { formatScore } from '@frontbench/rules/scoring';
import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../AppText';
import ListRow from '../ListRow';
import TestBadge from './TestBadge';

function getScreenName({ status, attempt }) {
  if (status === 'draft') return 'TestEditor';
  return attempt?.submittedAt ? 'TestResult' : 'TestDetail';
}

function describeSchedule({ status, opensAt, closesAt }, dateFormat) {
  if (status === 'closed') return dateFormat.formatDay(closesAt);
  if (status === 'open') return `Until ${dateFormat.formatDayAndTimeInSentence(closesAt)}`;
  return dateFormat.formatDayAndTime(opensAt);
}

function describeSize({ attempt, rankedCount, questionCount, durationMin }) {
  if (attempt?.rank) return `Rank ${attempt.rank} of ${rankedCount}`;
  if (rankedCount === null) {
    return joinDetails(formatCount(questionCount, 'question'), `${durationMin} min`);
  }
  return formatCount(rankedCount, 'attempt');
}

export default function TestRow({ test }) {
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const score = test.attempt?.score ?? null;
  return (
    <ListRow
      icon={test.status === 'closed' ? 'ribbon-outline' : 'timer-outline'}
      title={test.title}
      subtitle={describeSchedule(test, dateFormat)}
      trailing={
        score === null ? (
          <TestBadge status={test.status} attempt={test.attempt} />
        ) : (
          <AppText variant="strong">{formatScore({ score, maxScore: test.maxScore })}</AppText>
        )
      }
      onPress={() => navigation.navigate(getScreenName(test), { testId: test.id })}
    >
      <AppText variant="caption">{describeSize(test)}</AppText>
    </ListRow>
  );
}
