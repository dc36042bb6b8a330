import { computePercentage } from '@frontbench/rules/scoring';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import styles from '../../styles/exams/chartStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import TrendChart from './TrendChart';

const MAX_POINTS = 12;

function getGroupPercentage({ groups, maxScore }) {
  const group = groups.find(({ average }) => average !== null);
  return group ? computePercentage(group.average, maxScore) : null;
}

function LegendEntry({ label, color }) {
  return (
    <View style={[layout.row, layout.shrink]}>
      <View style={[styles.legendLine, { backgroundColor: color }]} />
      <AppText variant="caption" numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** Charts `results`, which are newest first, against the average of the student's group. */
export default function ScoreTrendCard({ results, studentLabel = 'You' }) {
  const { formatShortDate } = useDateFormat();
  if (results.length === 0) return null;

  const chartedResults = results.slice(0, MAX_POINTS).reverse();
  const labels = chartedResults.map(({ submittedAt }) => formatShortDate(submittedAt));
  const ownSeries = {
    color: colors.boardLight,
    values: chartedResults.map(({ score, maxScore }) => computePercentage(score, maxScore)),
  };
  const groupSeries = {
    color: colors.goldDeep,
    isDashed: true,
    values: chartedResults.map(getGroupPercentage),
  };
  const hasGroupSeries = groupSeries.values.some((value) => value !== null);
  const pointLabels = ownSeries.values.map(
    (value, index) => `${labels[index]} ${Math.round(value)}%`,
  );

  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="strong" role="heading" aria-level={2}>
          Score trend
        </AppText>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <LegendEntry label={studentLabel} color={ownSeries.color} />
          {hasGroupSeries && <LegendEntry label="Group" color={groupSeries.color} />}
        </View>
      </View>
      <TrendChart
        description={`Scores: ${pointLabels.join(', ')}`}
        labels={labels}
        series={hasGroupSeries ? [groupSeries, ownSeries] : [ownSeries]}
      />
    </Card>
  );
}
