import { View } from 'react-native';
import styles from '../../styles/exams/questionStyles';
import QuestionCard from './QuestionCard';

/** A question of `paper` with its key, as one item of a list. `children` follow it. */
export default function ReviewedQuestion({ question, paper, children, ...cardProps }) {
  return (
    <View style={styles.listedQuestion}>
      <QuestionCard
        showsKey
        question={question}
        answer={question.answer}
        formulae={paper.formulae}
        explanationFormulae={paper.explanationFormulae}
        {...cardProps}
      />
      {children}
    </View>
  );
}
