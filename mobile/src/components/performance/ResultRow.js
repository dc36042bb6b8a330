import { formatPercentile, formatScore } from '@frontbench/rules/scoring';
import { joinDetails } from '@frontbench/rules/text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useUser } from '../../stores/authStore';
import AppText from '../AppText';
import TestBadge from '../exams/TestBadge';
import ListRow from '../ListRow';

function getScreenName({ isFromFormerBatch, isMissed }, role) {
  // A parent has no screen for a test.
  if (isFromFormerBatch || role === 'parent') return undefined;
  return role === 'student' && !isMissed ? 'TestResult' : 'TestDetail';
}

function describeRank({ rank, percentile }) {
  return rank === null
    ? 'Rank to come'
    : `Rank ${rank} · Percentile ${formatPercentile(percentile)}`;
}

export default function ResultRow({ result }) {
  const openScreen = useOpenScreen();
  const { formatDay } = useDateFormat();
  const { testId, isMissed } = result;
  const screenName = getScreenName(result, useUser().role);
  return (
    <ListRow
      icon={isMissed ? 'timer-outline' : 'ribbon-outline'}
      iconTone={isMissed ? 'neutral' : 'success'}
      title={result.title}
      subtitle={joinDetails(result.courseTitle, formatDay(result.submittedAt ?? result.endedAt))}
      trailing={
        isMissed ? (
          <TestBadge status="closed" attempt={null} />
        ) : (
          <AppText variant="strong">{formatScore(result)}</AppText>
        )
      }
      onPress={screenName && (() => openScreen(screenName, { testId }))}
    >
      {!isMissed && <AppText variant="caption">{describeRank(result)}</AppText>}
    </ListRow>
  );
}
