import { countAnswered } from '../../stores/attemptStore';
import StatTiles from '../StatTiles';

export default function AttemptTotals({ attempt }) {
  const answeredCount = countAnswered(attempt);
  return (
    <StatTiles
      tone="cream"
      stats={[
        { label: 'Answered', value: answeredCount },
        { label: 'Not answered', value: attempt.answers.length - answeredCount },
        { label: 'For review', value: attempt.reviewIndexes.length },
      ]}
    />
  );
}
