import { OPTION_LETTERS } from '@frontbench/rules/tests';
import { View } from 'react-native';
import styles, { optionColors } from '../../styles/exams/questionStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import FormulaText from '../questions/FormulaText';
import Touchable from '../Touchable';

/** `appearance` is a key of optionColors. `children` go below the option's text. */
export default function QuestionOption({ index, text, formulae, appearance, onPress, children }) {
  const { surface, letterBackground, letterColor } = optionColors[appearance];
  const Container = onPress ? Touchable : View;
  const radioProps = onPress && { role: 'radio', 'aria-checked': appearance === 'chosen', onPress };
  return (
    <Container style={[styles.option, surface]} {...radioProps}>
      <View style={[styles.letter, { backgroundColor: letterBackground }]}>
        <AppText variant="strong" color={letterColor} maxFontSizeMultiplier={1.3}>
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <FormulaText text={text} formulae={formulae} style={styles.optionText} />
        {children}
      </View>
    </Container>
  );
}
