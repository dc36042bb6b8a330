import { formatScore } from '@frontbench/rules/scoring';
import { useNavigation } from '@react-navigation/native';
import { useTestResult } from '../../api/exams';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import AttemptRedirect from '../../components/exams/AttemptRedirect';
import KeyRow from '../../components/exams/KeyRow';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import GroupComparisonCard from '../../components/performance/GroupComparisonCard';
import NoGroupCard from '../../components/performance/NoGroupCard';
import ResultTiles from '../../components/performance/ResultTiles';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout } from '../../styles/layout';

const LATE_NOTICES = {
  accepted: {
    tone: 'success',
    message: 'Your answers arrived after the deadline and were counted.',
  },
  pending: {
    message: 'Some answers arrived late. They will count if your teacher accepts them.',
  },
  declined: { message: 'Your teacher did not accept the answers that arrived late.' },
};

function ResultDetails({ result }) {
  const navigation = useNavigation();
  const { formatDayAndTime, formatDayAndTimeInSentence } = useDateFormat();
  const { testId, isProvisional } = result;
  return (
    <>
      <Card tone="cream" style={layout.tightStack}>
        <AppText variant="heading" isCentered>
          {result.title}
        </AppText>
        <AppText variant="display" isCentered>
          {formatScore(result)}
        </AppText>
        <AppText variant="caption" isCentered>
          Submitted · {formatDayAndTime(result.submittedAt)}
        </AppText>
      </Card>
      {!isProvisional && <ResultTiles result={result} scoreLabel="Score" />}
      {result.lateStatus && <Notice {...LATE_NOTICES[result.lateStatus]} />}
      {result.isClosedByServer && (
        <Notice message="Time ran out, so your last saved answers were submitted for you." />
      )}
      {result.groups.length === 0 && <NoGroupCard />}
      {result.groups.map((group) => (
        <GroupComparisonCard key={group.id} title={group.name} result={result} group={group}>
          <Button
            isCompact
            variant="secondary"
            icon="podium-outline"
            label="Leaderboard"
            onPress={() => navigation.navigate('Leaderboard', { groupId: group.id, testId })}
          />
        </GroupComparisonCard>
      ))}
      <RowGroup>
        {isProvisional && (
          <ListRow
            icon="ribbon-outline"
            title="Rank and percentile"
            subtitle={`Out when the test closes, ${formatDayAndTimeInSentence(result.closesAt)}`}
          />
        )}
        <KeyRow
          testId={testId}
          isKeyReleased={result.isKeyReleased}
          keyReleaseAt={result.keyReleaseAt}
        />
      </RowGroup>
    </>
  );
}

function TestResult({ testId }) {
  return (
    <Screen title="Result" query={useTestResult(testId)}>
      {(result) => <ResultDetails result={result} />}
    </Screen>
  );
}

export default function TestResultScreen({ route }) {
  const { testId } = route.params;
  return (
    <AttemptRedirect testId={testId}>
      <TestResult testId={testId} />
    </AttemptRedirect>
  );
}
