import fc from 'fast-check';
import { computeScore, formatPercentile } from '../scoring.js';

const answeredQuestion = fc.record({
  correctIndex: fc.nat(3),
  marks: fc.integer({ min: 1, max: 100 }),
  negativeHundredths: fc.nat(10_000),
  answer: fc.option(fc.nat(3)),
});
const answeredPaper = fc.array(answeredQuestion, { maxLength: 300 });

function scorePaper(entries) {
  const questions = entries.map((entry) => ({
    ...entry,
    negativeMarks: entry.negativeHundredths / 100,
  }));
  return computeScore(
    questions,
    entries.map(({ answer }) => answer),
  );
}

test('a score is exactly the marks earned minus the marks lost, and never negative', () => {
  fc.assert(
    fc.property(answeredPaper, (entries) => {
      const hundredths = entries
        .filter(({ answer }) => answer !== null)
        .map((entry) =>
          entry.answer === entry.correctIndex ? 100 * entry.marks : -entry.negativeHundredths,
        )
        .reduce((total, value) => total + value, 0);
      expect(scorePaper(entries)).toBe(Math.max(0, hundredths) / 100);
    }),
  );
});

test('a score does not depend on the order of the questions', () => {
  fc.assert(
    fc.property(answeredPaper, (entries) => {
      expect(scorePaper(entries.toReversed())).toBe(scorePaper(entries));
    }),
  );
});

test.each([
  ['an unanswered', { answer: null }],
  ['a dropped', { isDropped: true }],
])('%s question does not change a score', (_, overrides) => {
  fc.assert(
    fc.property(answeredPaper, answeredQuestion, (entries, extraEntry) => {
      expect(scorePaper([...entries, { ...extraEntry, ...overrides }])).toBe(scorePaper(entries));
    }),
  );
});

test('a percentile just below 100 is not shown as 100', () => {
  expect(formatPercentile(99.99)).toBe('99.9');
});
