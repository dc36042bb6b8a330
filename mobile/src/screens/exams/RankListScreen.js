import { describeLateness } from '@frontbench/rules/attempts';
import { formatMarks, formatPercentile } from '@frontbench/rules/scoring';
import { joinDetails } from '@frontbench/rules/text';
import { useRankList, useTest } from '../../api/exams';
import { useFileExport } from '../../api/files';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RankTile from '../../components/exams/RankTile';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';

function describeAttempt(attempt) {
  return joinDetails(
    attempt.rank !== null && `Percentile ${formatPercentile(attempt.percentile)}`,
    attempt.isClosedByServer && 'Timed out',
    attempt.lateStatus && describeLateness(attempt),
  );
}

export default function RankListScreen({ navigation, route }) {
  const { testId } = route.params;
  const { data: test } = useTest(testId);
  const fileExport = useFileExport();

  function renderAttempt(attempt) {
    const { studentId } = attempt;
    return (
      <ListRow
        leading={<RankTile rank={attempt.rank} />}
        title={attempt.name}
        subtitle={describeAttempt(attempt)}
        trailing={<AppText variant="heading">{formatMarks(attempt.score)}</AppText>}
        onPress={studentId && (() => navigation.push('StudentPerformance', { studentId }))}
      />
    );
  }

  function exportRankList() {
    fileExport.mutate({ path: `/tests/${testId}/ranks.csv`, fileName: `${test.title} ranks.csv` });
  }

  return (
    <Screen
      title="Rank list"
      subtitle={test && `Out of ${test.maxScore} · ${test.title}`}
      isScrollable={false}
      headerActions={
        test && (
          <Button
            isCompact
            variant="header"
            icon="download-outline"
            label="Export"
            requiresNetwork
            isLoading={fileExport.isPending}
            onPress={exportRankList}
          />
        )
      }
    >
      <PagedList
        query={useRankList(testId)}
        renderItem={renderAttempt}
        emptyState={
          <EmptyState
            icon="podium-outline"
            title="No submissions"
            message="Scores appear here as students submit."
          />
        }
      />
    </Screen>
  );
}
