import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@frontbench/rules/dates';
import { getTestStatus } from '@frontbench/rules/tests';
import { formatClockDuration } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useStartAttempt, useTest } from '../../api/exams';
import Button from '../../components/Button';
import AttemptRedirect from '../../components/exams/AttemptRedirect';
import KeyRow from '../../components/exams/KeyRow';
import TestRules from '../../components/exams/TestRules';
import TestSummaryCard from '../../components/exams/TestSummaryCard';
import { useServerNow } from '../../components/exams/useServerNow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { storeAttempt } from '../../stores/attemptStore';

const formatTimeLeft = (durationMs) =>
  formatClockDuration(Math.ceil(Math.max(0, durationMs) / SECOND_MS));

function describeTimeLeft({ attempt, opensAt, closesAt, durationMin }, now) {
  if (attempt) return `You have ${formatTimeLeft(new Date(attempt.deadline) - now)} left.`;
  const opensInMs = new Date(opensAt) - now;
  if (opensInMs > HOUR_MS) return 'You will get a notification when this test opens.';
  if (opensInMs > 0) return `Opens in ${formatTimeLeft(opensInMs)}.`;
  const closesInMs = new Date(closesAt) - now;
  if (closesInMs >= durationMin * MINUTE_MS) return `You will have ${durationMin} min.`;
  return `The test closes soon. You have only ${formatTimeLeft(closesInMs)} of its ${durationMin} min.`;
}

function StartControls({ test, status, now }) {
  const navigation = useNavigation();
  const startAttempt = useStartAttempt(test.id);

  function handleStarted(attempt) {
    if (attempt.submittedAt) navigation.replace('TestResult', { testId: test.id });
    else storeAttempt(attempt);
  }

  return (
    <>
      <Notice icon="timer-outline" message={describeTimeLeft(test, now)} />
      <Button
        label={test.attempt ? 'Resume test' : 'Start test'}
        requiresNetwork
        isDisabled={status === 'upcoming'}
        isLoading={startAttempt.isPending}
        onPress={() => startAttempt.mutate(undefined, { onSuccess: handleStarted })}
      />
    </>
  );
}

function TestOverview({ testQuery }) {
  const navigation = useNavigation();
  const test = testQuery.data;
  const now = useServerNow(testQuery);
  const status = getTestStatus(test, now);
  const isOver = status === 'closed' || Boolean(test.attempt?.submittedAt);
  return (
    <>
      <TestSummaryCard test={test} status={status} attempt={test.attempt}>
        {!isOver && <StartControls test={test} status={status} now={now} />}
        {isOver && test.attempt && (
          <Button
            label="See result"
            onPress={() => navigation.replace('TestResult', { testId: test.id })}
          />
        )}
      </TestSummaryCard>
      {isOver ? (
        <RowGroup>
          <KeyRow
            testId={test.id}
            isKeyReleased={test.isKeyReleased}
            keyReleaseAt={test.keyReleaseAt}
          />
        </RowGroup>
      ) : (
        <TestRules markingScheme={test.markingScheme} />
      )}
    </>
  );
}

function TestStart({ testId }) {
  const testQuery = useTest(testId);
  return (
    <Screen title="Test" query={testQuery}>
      {() => <TestOverview testQuery={testQuery} />}
    </Screen>
  );
}

export default function TestStartScreen({ route }) {
  const { testId } = route.params;
  return (
    <AttemptRedirect testId={testId}>
      <TestStart testId={testId} />
    </AttemptRedirect>
  );
}
