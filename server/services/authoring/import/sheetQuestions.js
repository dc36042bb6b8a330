import { convertIndicDigits } from '@frontbench/rules/digits';
import { MARK_DECIMALS } from '@frontbench/rules/scoring';
import { MAX_QUESTIONS, MIN_OPTIONS, OPTION_LETTERS } from '@frontbench/rules/tests';
import { dropRightWhile } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { readSheet } from '../../imports/sheetReader.js';
import { findAnswer } from './answers.js';

export const QUESTION_COLUMNS = {
  text: { labels: ['Question', 'Questions', 'Question text', 'प्रश्न'], isRequired: true },
  ...Object.fromEntries(
    OPTION_LETTERS.map((letter, index) => [
      letter,
      {
        labels: [letter, `Option ${letter}`, `Option ${index + 1}`],
        isRequired: index < MIN_OPTIONS,
      },
    ]),
  ),
  answer: {
    labels: ['Answer', 'Ans', 'Correct answer', 'Correct option', 'उत्तर'],
    isRequired: true,
  },
  marks: { labels: ['Marks', 'Mark', 'अंक'] },
  negativeMarks: { labels: ['Negative marks', 'Negative mark', 'Negative', 'Negative marking'] },
  topic: { labels: ['Topic'] },
  explanation: { labels: ['Explanation', 'Solution'] },
};

export const TEMPLATE_ROWS = [
  {
    text: 'What is the SI unit of force?',
    A: 'Joule',
    B: 'Newton',
    C: 'Pascal',
    D: 'Watt',
    answer: 'B',
    marks: 4,
    negativeMarks: 1,
    topic: 'Units',
    explanation: 'One newton accelerates one kilogram by one metre per second squared.',
  },
  {
    text: 'A body of mass $m$ moves at speed $v$. What is its kinetic energy?',
    A: '$\\frac{1}{2}mv^2$',
    B: '$mv$',
    answer: 'A',
    marks: 4,
    negativeMarks: 1,
    topic: 'Work and energy',
  },
];

/** Reads "4", "+4", "0.25", "0,25" or "1/3". Anything else is NaN, the ambiguous "1,250" included. */
function parseMarks(cell) {
  const text = convertIndicDigits(cell.normalize('NFKC'));
  const fraction = text.match(/^(\d+)\s*[/⁄]\s*([1-9]\d*)$/);
  if (fraction) return round(fraction[1] / fraction[2], MARK_DECIMALS);
  if (!/^\+?(\d*[.,])?\d+(e[+-]?\d+)?$/i.test(text) || /^[1-9]\d*,\d{3}$/.test(text)) return NaN;
  return round(Number(text.replace(',', '.')), MARK_DECIMALS);
}

function convertRow(values) {
  const optionCells = OPTION_LETTERS.map((letter) => values[letter]);
  const options = dropRightWhile(optionCells, (option) => !option);
  const { correctIndex, problem } = findAnswer(values.answer, options);
  if (problem) return { problem };

  const marks = parseMarks(values.marks || '1');
  // Teachers write a deduction both as 1 and as -1.
  const negativeMarks = parseMarks(values.negativeMarks.replace(/^[-−–]\s*/, '') || '0');
  if (Number.isNaN(marks)) return { problem: `“${values.marks}” under Marks is not a number.` };
  if (Number.isNaN(negativeMarks)) {
    return { problem: `“${values.negativeMarks}” under Negative marks is not a number.` };
  }
  const { text, topic, explanation } = values;
  return { question: { text, options, correctIndex, marks, negativeMarks, topic, explanation } };
}

function listUnreadContent({ headerLine, unknownLabels, objects, skippedSheetNames }) {
  return [
    ...unknownLabels.map((label) => ({
      line: headerLine,
      warning: `The column “${label}” is not one of the template’s, so it was left out.`,
    })),
    ...objects.slice(0, MAX_QUESTIONS).map((location) => ({
      ...location,
      warning:
        'A picture, equation or text box on this row was not imported. Add it in the editor, as a picture or a $…$ formula.',
    })),
    ...skippedSheetNames.map((sheet) => ({
      sheet,
      line: 1,
      warning: 'This worksheet was not read: it has no header with Question, A, B and Answer.',
    })),
  ];
}

export async function parseSheetQuestions(buffer) {
  const sheet = await readSheet(buffer, { columns: QUESTION_COLUMNS, maxRows: MAX_QUESTIONS });
  return [
    ...listUnreadContent(sheet),
    ...sheet.problems.map(({ message, ...location }) => ({ ...location, problem: message })),
    ...sheet.rows.map(({ values, ...location }) => ({ ...location, ...convertRow(values) })),
  ];
}
