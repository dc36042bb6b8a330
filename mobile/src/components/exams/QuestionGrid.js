import { View } from 'react-native';
import styles from '../../styles/exams/attemptStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

function GridCell({ number, isAnswered, isMarked, onPress }) {
  const state = `${isAnswered ? 'answered' : 'not answered'}${isMarked ? ', marked for review' : ''}`;
  return (
    <Touchable
      aria-label={`Question ${number}, ${state}`}
      style={[styles.cell, isAnswered && styles.answeredCell]}
      onPress={onPress}
    >
      <AppText variant="strong" color={isAnswered && colors.white} maxFontSizeMultiplier={1.5}>
        {number}
      </AppText>
      {isMarked && (
        <View style={styles.reviewMark}>
          <Icon name="bookmark" size={12} color={colors.board} />
        </View>
      )}
    </Touchable>
  );
}

function LegendItem({ label, children }) {
  return (
    <View style={layout.row}>
      {children}
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

export default function QuestionGrid({ attempt, onSelect }) {
  return (
    <Card>
      <AppText variant="heading" role="heading" aria-level={2}>
        All questions
      </AppText>
      <View style={layout.wrappingRow}>
        {attempt.answers.map((answer, index) => (
          <GridCell
            key={index}
            number={index + 1}
            isAnswered={answer !== null}
            isMarked={attempt.reviewIndexes.includes(index)}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
      <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
        <LegendItem label="Answered">
          <View style={[styles.cell, styles.answeredCell, styles.legendCell]} />
        </LegendItem>
        <LegendItem label="Marked for review">
          <Icon name="bookmark" size={14} color={colors.goldDeep} />
        </LegendItem>
      </View>
    </Card>
  );
}
