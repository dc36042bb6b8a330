import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  countAnswered,
  invalidateAttempts,
  openQuestion,
  setAnswer,
  toggleReviewMark,
} from '../../stores/attemptStore';
import styles, { MAX_CONTROL_FONT_SCALE } from '../../styles/exams/attemptStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import AttemptTimer from './AttemptTimer';
import AttemptTotals from './AttemptTotals';
import LeaveAttemptGuard from './LeaveAttemptGuard';
import QuestionCard from './QuestionCard';
import QuestionGrid from './QuestionGrid';
import SaveState from './SaveState';
import SubmitDialog from './SubmitDialog';

function CurrentQuestion({ attempt, paper }) {
  const { testId, currentIndex, answers } = attempt;
  const isMarked = attempt.reviewIndexes.includes(currentIndex);
  return (
    <>
      <QuestionCard
        title={`Question ${currentIndex + 1} of ${answers.length}`}
        question={paper.questions[currentIndex]}
        formulae={paper.formulae}
        answer={answers[currentIndex]}
        onAnswer={(answer) => setAnswer(testId, currentIndex, answer)}
      />
      <View style={[layout.spreadRow, styles.questionActions]}>
        <Button
          isCompact
          variant="text"
          icon={isMarked ? 'bookmark' : 'bookmark-outline'}
          label={isMarked ? 'Marked for review' : 'Mark for review'}
          onPress={() => toggleReviewMark(testId, currentIndex)}
        />
        <Button
          isCompact
          variant="text"
          label="Clear answer"
          isDisabled={answers[currentIndex] === null}
          onPress={() => setAnswer(testId, currentIndex, null)}
        />
      </View>
    </>
  );
}

function QuestionFooter({ attempt: { testId, currentIndex, answers }, onOpenSummary }) {
  const isLast = currentIndex === answers.length - 1;
  return (
    <View style={layout.wrappingRow}>
      <Button
        variant="secondary"
        label="Previous"
        isDisabled={currentIndex === 0}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.stepButton}
        onPress={() => openQuestion(testId, currentIndex - 1)}
      />
      <IconButton icon="grid-outline" label="All questions" onPress={onOpenSummary} />
      <Button
        variant={isLast ? 'gold' : 'primary'}
        label={isLast ? 'Finish' : 'Next'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.stepButton}
        onPress={isLast ? onOpenSummary : () => openQuestion(testId, currentIndex + 1)}
      />
    </View>
  );
}

function SummaryFooter({ attempt, onCloseSummary }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label="Keep going" onPress={onCloseSummary} />
        <Button label="Submit test" onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && <SubmitDialog attempt={attempt} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}

export default function RunningAttempt({ attempt, paper }) {
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  // A browser may refuse the wake lock, and releasing a lock that was refused throws.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function handleOpenSummary() {
    // The summary must count the answers that another device has saved.
    invalidateAttempts();
    setIsSummaryOpen(true);
  }

  function handleSelectQuestion(index) {
    openQuestion(attempt.testId, index);
    setIsSummaryOpen(false);
  }

  return (
    <Screen
      title={attempt.title}
      backIcon="close"
      isScrollable={false}
      headerActions={<AttemptTimer attempt={attempt} />}
      footer={
        isSummaryOpen ? (
          <SummaryFooter attempt={attempt} onCloseSummary={() => setIsSummaryOpen(false)} />
        ) : (
          <QuestionFooter attempt={attempt} onOpenSummary={handleOpenSummary} />
        )
      }
    >
      <ProgressBar
        label="Questions answered"
        fraction={countAnswered(attempt) / attempt.answers.length}
        color={colors.gold}
        style={styles.progress}
      />
      <ScrollView
        key={isSummaryOpen ? 'summary' : attempt.currentIndex}
        contentContainerStyle={[layout.column, styles.content]}
      >
        {isSummaryOpen ? (
          <>
            <AttemptTotals attempt={attempt} />
            <QuestionGrid attempt={attempt} onSelect={handleSelectQuestion} />
          </>
        ) : (
          <CurrentQuestion attempt={attempt} paper={paper} />
        )}
      </ScrollView>
      <SaveState attempt={attempt} />
      <LeaveAttemptGuard />
    </Screen>
  );
}
