import { formatCount } from '@frontbench/rules/text';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function TestRules({ markingScheme }) {
  return (
    <Section title="Marking and rules">
      <RowGroup>
        {markingScheme.map(({ marks, negativeMarks, questionCount }) => (
          <ListRow
            key={`${marks}:${negativeMarks}`}
            icon="checkmark-circle-outline"
            title={`+${marks} if correct, ${negativeMarks ? `−${negativeMarks}` : 0} if wrong`}
            subtitle={`${formatCount(questionCount, 'question')} · 0 if not answered`}
          />
        ))}
        <ListRow
          icon="timer-outline"
          title="One attempt"
          subtitle="The timer cannot be paused. The test submits itself when time is up."
        />
        <ListRow
          icon="cloud-offline-outline"
          title="Safe if your connection drops"
          subtitle="Keep answering. Your answers are sent when you are back online."
        />
      </RowGroup>
    </Section>
  );
}
