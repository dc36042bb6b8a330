import { formatPercentage } from '@frontbench/rules/scoring';
import { formatCount } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useQuestionReport } from '../../api/exams';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import KeyCorrectionControls from '../../components/exams/KeyCorrectionControls';
import ReviewedQuestion from '../../components/exams/ReviewedQuestion';
import PagedList from '../../components/PagedList';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import styles from '../../styles/exams/questionStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';

function QuestionStatistics({ testId, question, report }) {
  const { attemptCount } = report;
  const { optionCounts, correctIndex } = question;
  const skippedCount = optionCounts.reduce((remaining, count) => remaining - count, attemptCount);

  function renderOptionCount(index) {
    return (
      <View style={layout.row}>
        <ProgressBar
          label="Share of students"
          fraction={optionCounts[index] / Math.max(attemptCount, 1)}
          color={index === correctIndex ? colors.boardLight : colors.gold}
          style={layout.fill}
        />
        <AppText variant="caption" style={styles.optionCount}>
          {formatCount(optionCounts[index], 'student')}
        </AppText>
      </View>
    );
  }

  return (
    <ReviewedQuestion
      title={`Question ${question.position + 1}`}
      question={question}
      paper={report}
      renderOptionDetail={renderOptionCount}
    >
      <AppText variant="strong">
        {formatPercentage(optionCounts[correctIndex], attemptCount)} correct · {skippedCount}{' '}
        skipped
      </AppText>
      <KeyCorrectionControls testId={testId} question={question} formulae={report.formulae} />
    </ReviewedQuestion>
  );
}

export default function QuestionReportScreen({ route }) {
  const { testId } = route.params;
  const reportQuery = useQuestionReport(testId);
  return (
    <Screen title="Questions and key" subtitle={reportQuery.data?.title} isScrollable={false}>
      <PagedList
        query={reportQuery}
        isGrouped={false}
        getItemKey={({ position }) => String(position)}
        renderItem={(question) => (
          <QuestionStatistics testId={testId} question={question} report={reportQuery.data} />
        )}
        emptyState={
          <EmptyState
            icon="list-outline"
            title="No questions"
            message="Edit the test to add some."
          />
        }
      />
    </Screen>
  );
}
