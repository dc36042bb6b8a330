import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describeQuestionIssue, listQuestionTexts } from '@frontbench/rules/authoring';
import { findFormulae } from '@frontbench/rules/formulae';
import { MAX_QUESTIONS, questionSchema } from '@frontbench/rules/tests';
import { sortBy } from 'es-toolkit/array';
import { ValidationError } from '../../../errors.js';
import { renderFormulae } from '../../formulae/renderFormulae.js';
import { decodeText } from '../../imports/decodeText.js';
import { hasCsvHeader, isWorkbook } from '../../imports/sheetReader.js';
import { isAiken, parseAiken } from './aiken.js';
import { isGift, parseGift } from './gift.js';
import { parseSheetQuestions, QUESTION_COLUMNS } from './sheetQuestions.js';

/** Every parser yields entries of the form `{ line, sheet?, question?, problem?, warning? }`. */
async function parseEntries(buffer, fileName) {
  if (await isWorkbook(buffer)) return parseSheetQuestions(buffer);
  const text = decodeText(buffer);
  if (hasCsvHeader(text, QUESTION_COLUMNS) || /\.[ct]sv$/i.test(fileName)) {
    return parseSheetQuestions(buffer);
  }
  if (/\.gift$/i.test(fileName)) return parseGift(text);
  if (isAiken(text)) return parseAiken(text);
  if (isGift(text)) return parseGift(text);
  throw new ValidationError(
    'No questions were found. Use the template, or Moodle’s Aiken or GIFT format.',
    'file',
  );
}

/** Moodle delimits formulae with \(…\) and \[…\]. */
function convertMoodleFormulae(question) {
  const convertText = (text) =>
    text
      .replace(/\\\((.+?)\\\)/gs, (_, tex) => `$${tex.trim().replaceAll('\n', ' ')}$`)
      .replace(/\\\[(.+?)\\\]/gs, (_, tex) => `$$${tex.trim()}$$`);
  return {
    ...question,
    text: convertText(question.text),
    options: question.options.map(convertText),
    explanation: convertText(question.explanation),
  };
}

function validateEntry({ question, ...entry }) {
  if (!question) return entry;
  const { data, error } = questionSchema.safeParse(question);
  if (error) return { ...entry, problem: error.issues.map(describeQuestionIssue).join(' ') };
  return { ...entry, question: convertMoodleFormulae(data) };
}

function listProblems({ question, problem, warning, ...location }, formulaProblems) {
  if (problem) return [{ ...location, message: problem }];
  const formulae = question ? listQuestionTexts(question).flatMap(findFormulae) : [];
  const warnings = new Set([warning, ...formulae.map(({ source }) => formulaProblems[source])]);
  return [...warnings]
    .filter(Boolean)
    .map((message) => ({ ...location, message, isWarning: true }));
}

/**
 * Reads a CSV, .xlsx, Aiken or GIFT file into `{ questions, problems }` and saves nothing.
 * A problem is `{ line, message, sheet? }`. Its question is omitted unless `isWarning` is set.
 */
export async function importQuestions(buffer, fileName) {
  const entries = [];
  for (const entry of await parseEntries(buffer, fileName)) {
    entries.push(validateEntry(entry));
    if (entries.filter(({ question, problem }) => question || problem).length > MAX_QUESTIONS) {
      const message = `A file can have up to ${MAX_QUESTIONS} questions. Split this one.`;
      throw new ValidationError(message, 'file');
    }
    await yieldToEventLoop();
  }
  if (entries.length === 0) throw new ValidationError('This file has no questions.', 'file');

  const questions = entries.map((entry) => entry.question).filter(Boolean);
  const rendering = await renderFormulae(questions.flatMap(listQuestionTexts));
  const problems = entries.flatMap((entry) => listProblems(entry, rendering.problems));
  return { questions, problems: sortBy(problems, ['sheet', 'line']) };
}
