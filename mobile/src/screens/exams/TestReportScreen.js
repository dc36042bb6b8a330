import { getTestStatus, isKeyReleased } from '@frontbench/rules/tests';
import { useNavigation } from '@react-navigation/native';
import { useTest, useTestReport } from '../../api/exams';
import TestActions from '../../components/authoring/TestActions';
import Button from '../../components/Button';
import { CloseTestButton, ReleaseKeyButton } from '../../components/exams/TestControls';
import TestProgress from '../../components/exams/TestProgress';
import TestSummaryCard from '../../components/exams/TestSummaryCard';
import { useServerNow } from '../../components/exams/useServerNow';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';

const UNOPENED_MESSAGES = {
  draft: 'Students cannot see this test until you publish it.',
  upcoming: 'Students and parents are notified when the test opens. Progress then appears here.',
};

function TestReport({ testQuery }) {
  const navigation = useNavigation();
  const test = testQuery.data;
  const now = useServerNow(testQuery);
  const status = getTestStatus(test, now);

  if (status in UNOPENED_MESSAGES) {
    return (
      <>
        <TestSummaryCard test={test} status={status}>
          <Button
            label="Preview"
            onPress={() => navigation.navigate('TestPreview', { testId: test.id })}
          />
        </TestSummaryCard>
        <Notice tone="success" message={UNOPENED_MESSAGES[status]} />
      </>
    );
  }
  const isOpen = status === 'open';
  return (
    <>
      <TestSummaryCard test={test} status={status}>
        {isOpen && <CloseTestButton test={test} />}
        {!isOpen && !isKeyReleased(test, now) && <ReleaseKeyButton test={test} />}
      </TestSummaryCard>
      <TestProgress testId={test.id} isOpen={isOpen} />
    </>
  );
}

function HeaderActions({ test }) {
  const navigation = useNavigation();
  const { submittedCount = 0, runningCount = 0 } = useTestReport(test.id, false).data ?? {};
  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit test"
        isOnDark
        requiresNetwork
        onPress={() => navigation.navigate('TestEditor', { testId: test.id })}
      />
      <TestActions test={test} hasAttempts={submittedCount + runningCount > 0} />
    </>
  );
}

export default function TestReportScreen({ route }) {
  const testQuery = useTest(route.params.testId);
  return (
    <Screen
      title="Test"
      query={testQuery}
      headerActions={hasUsableData(testQuery) && <HeaderActions test={testQuery.data} />}
    >
      {() => <TestReport testQuery={testQuery} />}
    </Screen>
  );
}
