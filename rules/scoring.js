export const MARK_DECIMALS = 4;
const UNITS_PER_MARK = 10 ** MARK_DECIMALS;

const toUnits = (marks) => Math.round(marks * UNITS_PER_MARK);

export function hasMarkPrecision(marks) {
  return toUnits(marks) / UNITS_PER_MARK === marks;
}

/** Returns dropped, unanswered, correct or wrong. */
export function getAnswerOutcome(question, answer) {
  if (question.isDropped) return 'dropped';
  if (answer === null) return 'unanswered';
  return answer === question.correctIndex ? 'correct' : 'wrong';
}

/** Sums integers, so that equal scores are identical whatever the order of the questions. */
export function computeScore(questions, answers) {
  let totalUnits = 0;
  questions.forEach((question, index) => {
    const outcome = getAnswerOutcome(question, answers[index]);
    if (outcome === 'correct') totalUnits += toUnits(question.marks);
    if (outcome === 'wrong') totalUnits -= toUnits(question.negativeMarks);
  });
  return Math.max(totalUnits, 0) / UNITS_PER_MARK;
}

export function computePercentage(part, total) {
  return total > 0 ? (100 * part) / total : 0;
}

/** "7", "6.75" */
export function formatMarks(marks) {
  return String(Number(marks.toFixed(2)));
}

/** "84 / 100" */
export function formatScore({ score, maxScore }) {
  return `${formatMarks(score)} / ${maxScore}`;
}

/** "84%" */
export function formatPercentage(part, total) {
  return `${Math.round(computePercentage(part, total))}%`;
}

/** "96.6". Rounds down, so that only the top score shows as 100. */
export function formatPercentile(percentile) {
  return String(Math.floor(percentile * 10) / 10);
}
