import fc from 'fast-check';
import { mergeAnswerSheets } from '../attempts.js';

const QUESTION_COUNT = 4;

const tapsArbitrary = fc.array(
  fc.record({
    isOnFirstDevice: fc.boolean(),
    questionIndex: fc.nat(QUESTION_COUNT - 1),
    answer: fc.option(fc.nat(3)),
  }),
);

/** The sheet of a device that received the `taps` that match `isIncluded`, one a millisecond. */
function buildSheet(taps, isIncluded) {
  const answers = Array(QUESTION_COUNT).fill(null);
  const answerTimesMs = Array(QUESTION_COUNT).fill(0);
  taps.forEach((tap, tapIndex) => {
    if (!isIncluded(tap)) return;
    answers[tap.questionIndex] = tap.answer;
    answerTimesMs[tap.questionIndex] = tapIndex + 1;
  });
  return { answers, answerTimesMs };
}

test('taps spread over two devices merge into the sheet that one device would hold', () => {
  fc.assert(
    fc.property(tapsArbitrary, (taps) => {
      const firstSheet = buildSheet(taps, (tap) => tap.isOnFirstDevice);
      const secondSheet = buildSheet(taps, (tap) => !tap.isOnFirstDevice);
      expect(mergeAnswerSheets(firstSheet, secondSheet)).toEqual(buildSheet(taps, () => true));
    }),
  );
});
