import { describeQuestionIssue } from '@frontbench/rules/authoring';
import { OPTION_LETTERS, questionSchema } from '@frontbench/rules/tests';
import { joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import FormulaText from '../questions/FormulaText';
import Touchable from '../Touchable';

function describeQuestion({ correctIndex, marks, negativeMarks, topic, imageUrl }) {
  return joinDetails(
    `Answer ${OPTION_LETTERS[correctIndex]}`,
    negativeMarks > 0 ? `+${marks} / −${negativeMarks}` : `+${marks}`,
    topic,
    imageUrl && 'Picture',
  );
}

/** A question in the editor's list. `action` is a control beside the pressable area. */
export default function QuestionSummary({ question, number, formulae, onPress, action }) {
  const issue = questionSchema.safeParse(question).error?.issues[0];
  return (
    <Card style={styles.summaryCard}>
      <Touchable style={styles.summaryContent} onPress={onPress}>
        <View style={[styles.numberTile, issue && styles.invalidNumberTile]}>
          <AppText variant="label" color={issue ? colors.danger : colors.board}>
            {number}
          </AppText>
        </View>
        <View style={[layout.fill, layout.tightStack]}>
          <FormulaText
            text={question.text || 'No text yet'}
            formulae={formulae}
            numberOfLines={3}
          />
          <AppText variant="caption" color={issue && colors.danger}>
            {issue ? describeQuestionIssue(issue) : describeQuestion(question)}
          </AppText>
        </View>
      </Touchable>
      {action}
    </Card>
  );
}
