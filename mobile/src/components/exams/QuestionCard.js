import { joinDetails } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import styles from '../../styles/exams/questionStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import FormulaText from '../questions/FormulaText';
import RemoteImage from '../RemoteImage';
import Touchable from '../Touchable';
import QuestionOption from './QuestionOption';

function QuestionImage({ fileUrl }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Enlarge the picture"
      onPress={() => navigation.navigate('ImageViewer', { fileUrl })}
    >
      <RemoteImage
        fileUrl={fileUrl}
        label="Picture for this question"
        resizeMode="contain"
        style={styles.image}
      />
    </Touchable>
  );
}

function MarksBadge({ question: { marks, negativeMarks, isDropped } }) {
  if (isDropped) return <Badge tone="warning" label="Dropped" />;
  return <Badge tone="success" label={`+${marks} / ${negativeMarks ? `−${negativeMarks}` : 0}`} />;
}

function KeyLabel({ isChosen, isCorrect }) {
  if (!isChosen && !isCorrect) return null;
  return (
    <AppText variant="label" color={isCorrect ? colors.boardLight : colors.danger}>
      {joinDetails(isChosen && 'Your answer', isCorrect ? 'Correct' : 'Wrong')}
    </AppText>
  );
}

function getAppearance(showsKey, isChosen, isCorrect) {
  if (showsKey && isCorrect) return 'chosen';
  if (!isChosen) return 'plain';
  return showsKey ? 'wrong' : 'chosen';
}

/**
 * One question with its options. `onAnswer` makes them selectable, and `showsKey` marks the correct
 * one and adds the explanation. `renderOptionDetail(index)` adds content below an option.
 */
export default function QuestionCard({
  title,
  question,
  formulae,
  explanationFormulae = formulae,
  answer = null,
  showsKey = false,
  onAnswer,
  renderOptionDetail,
}) {
  return (
    <View style={layout.stack}>
      <View style={layout.spreadRow}>
        <AppText variant="heading" role="heading" aria-level={2} style={layout.shrink}>
          {title}
        </AppText>
        <MarksBadge question={question} />
      </View>
      <Card tone="cream">
        <FormulaText text={question.text} formulae={formulae} style={styles.questionText} />
        {Boolean(question.imageUrl) && <QuestionImage fileUrl={question.imageUrl} />}
      </Card>
      <View
        role={onAnswer && 'radiogroup'}
        aria-label={onAnswer && 'Options'}
        style={styles.options}
      >
        {question.options.map((text, index) => {
          const isChosen = index === answer;
          const isCorrect = index === question.correctIndex;
          return (
            <QuestionOption
              key={index}
              index={index}
              text={text}
              formulae={formulae}
              appearance={getAppearance(showsKey, isChosen, isCorrect)}
              onPress={onAnswer && (() => onAnswer(index))}
            >
              {showsKey && <KeyLabel isChosen={isChosen} isCorrect={isCorrect} />}
              {renderOptionDetail?.(index)}
            </QuestionOption>
          );
        })}
      </View>
      {showsKey && Boolean(question.explanation) && (
        <View style={styles.explanation}>
          <AppText variant="label" color={colors.inkMuted}>
            Explanation
          </AppText>
          <FormulaText text={question.explanation} formulae={explanationFormulae} />
        </View>
      )}
    </View>
  );
}
