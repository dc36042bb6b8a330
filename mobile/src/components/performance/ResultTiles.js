import { formatPercentage, formatPercentile } from '@frontbench/rules/scoring';
import { formatOrdinal } from '@frontbench/rules/text';
import StatTiles from '../StatTiles';

const UNRANKED_STATS = [
  { label: 'Rank to come', value: '–' },
  { label: 'Percentile', value: '–' },
];

export default function ResultTiles({ result, scoreLabel, tone }) {
  const { score, maxScore, rank, rankedCount, percentile } = result;
  const scoreStat = { label: scoreLabel, value: formatPercentage(score, maxScore) };
  if (rank === null) return <StatTiles tone={tone} stats={[scoreStat, ...UNRANKED_STATS]} />;
  return (
    <StatTiles
      tone={tone}
      stats={[
        scoreStat,
        { label: `of ${rankedCount}`, value: formatOrdinal(rank) },
        { label: 'Percentile', value: formatPercentile(percentile) },
      ]}
    />
  );
}
