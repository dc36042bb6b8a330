import { formatCount, joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import AppText from '../AppText';
import Button from '../Button';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

const INITIAL_PROBLEM_COUNT = 8;

export default function ImportProblems({ problems }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProblems = isExpanded ? problems : problems.slice(0, INITIAL_PROBLEM_COUNT);
  return (
    <Section title={formatCount(problems.length, 'problem')}>
      <RowGroup>
        {visibleProblems.map(({ sheet, line, message, isWarning }, index) => (
          <ListRow
            key={index}
            icon={isWarning ? 'warning-outline' : 'close-circle-outline'}
            iconTone={isWarning ? 'warning' : 'danger'}
            title={joinDetails(sheet, `Line ${line}`, !isWarning && 'Left out')}
          >
            <AppText variant="caption">{message}</AppText>
          </ListRow>
        ))}
      </RowGroup>
      {visibleProblems.length < problems.length && (
        <Button variant="text" label="Show all problems" onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
