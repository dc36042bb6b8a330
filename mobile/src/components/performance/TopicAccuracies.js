import { formatPercentage } from '@frontbench/rules/scoring';
import { useState } from 'react';
import styles from '../../styles/exams/chartStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import RowGroup from '../RowGroup';
import Section from '../Section';

const COLLAPSED_TOPIC_COUNT = 4;
const WEAK_ACCURACY = 0.6;

function TopicRow({ accuracy: { topic, correctCount, answeredCount }, onOpenTopic }) {
  const fraction = correctCount / answeredCount;
  const canOpen = Boolean(onOpenTopic) && fraction < 1;
  return (
    <ListRow
      title={topic}
      subtitle={`${correctCount} of ${answeredCount} correct`}
      trailing={
        <AppText variant="strong" style={styles.barValue}>
          {formatPercentage(correctCount, answeredCount)}
        </AppText>
      }
      hasChevron={canOpen}
      onPress={canOpen ? () => onOpenTopic(topic) : undefined}
    >
      <ProgressBar
        label="Accuracy"
        fraction={fraction}
        color={fraction < WEAK_ACCURACY ? colors.goldDeep : colors.boardLight}
        style={styles.rowBar}
      />
    </ListRow>
  );
}

/** `topics` are weakest first. Without `onOpenTopic`, the rows lead nowhere. */
export default function TopicAccuracies({ topics, onOpenTopic }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (topics.length === 0) return null;
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <Section
      title="Topics, weakest first"
      action={
        topics.length > COLLAPSED_TOPIC_COUNT && (
          <Button
            isCompact
            variant="text"
            label={isExpanded ? 'Show fewer' : 'Show all'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <RowGroup>
        {visibleTopics.map((accuracy) => (
          <TopicRow key={accuracy.topic} accuracy={accuracy} onOpenTopic={onOpenTopic} />
        ))}
      </RowGroup>
    </Section>
  );
}
