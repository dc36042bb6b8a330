import StatTiles from '../StatTiles';

export function countAnswered({ answers }) {
  return answers.filter((answer) => answer !== null).length;
}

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
