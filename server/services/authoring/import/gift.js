import { MARK_DECIMALS } from '@frontbench/rules/scoring';
import { round } from 'es-toolkit/math';
import giftParser from 'gift-pegjs';
import { MULTIPLE_ANSWERS_MESSAGE } from './answers.js';
import { convertRichText, escapeLiteralText } from './giftText.js';

// Several times the longest valid question. It bounds the parser's backtracking.
const MAX_BLOCK_LENGTH = 30_000;
const CATEGORY_PATTERN = /^\$CATEGORY:(.*)$/i;
const DEFAULT_CATEGORY_PATTERN = /^(top|\$\w+\$|Default for .*)$/;

const UNSUPPORTED_TYPE_LABELS = {
  Essay: 'Essay',
  Matching: 'Matching',
  Numerical: 'Numerical',
  Short: 'Short-answer',
};

export function isGift(text) {
  return /^[ \t]*(::|\$CATEGORY:)|\{\s*([=~#}]|(T|F|TRUE|FALSE)\s*[#}])/im.test(text);
}

function parseTopic(categoryPath) {
  const name = categoryPath.split('/').at(-1).trim();
  return DEFAULT_CATEGORY_PATTERN.test(name) ? '' : name;
}

/** Splits at empty lines and parses each block alone, so that one mistake affects one question. */
function splitBlocks(text) {
  const blocks = [];
  let topic = '';
  let block = null;
  for (const [index, rawLine] of text.split('\n').entries()) {
    const content = rawLine.trim();
    const categoryPath = content.match(CATEGORY_PATTERN)?.[1];
    if (content.startsWith('//')) continue;
    if (categoryPath !== undefined) topic = parseTopic(categoryPath);
    else if (!content) block = null;
    else if (block) block.source += `\n${content}`;
    else {
      block = { line: index + 1, source: content, topic };
      blocks.push(block);
    }
  }
  return blocks;
}

function convertTrueFalse({ isTrue, falseFeedback }) {
  // Despite its name, falseFeedback is GIFT's second feedback, shown after a correct answer.
  return { options: ['True', 'False'], correctIndex: isTrue ? 0 : 1, feedback: falseFeedback };
}

function convertMultipleChoice({ choices }) {
  const weights = choices.map(({ weight, isCorrect }) => weight ?? (isCorrect ? 100 : 0));
  const correctIndex = weights.findIndex((weight) => weight > 0);
  const otherWeights = weights.filter((_, index) => index !== correctIndex);
  if (correctIndex === -1) return { problem: 'Mark the correct option with “=”.' };
  if (otherWeights.some((weight) => weight > 0)) return { problem: MULTIPLE_ANSWERS_MESSAGE };
  if (weights[correctIndex] !== 100 || new Set(otherWeights).size > 1) {
    return { problem: 'Different marks for each option are not supported.' };
  }
  return {
    options: choices.map((choice) => convertRichText(choice.text)),
    correctIndex,
    negativeMarks: round(Math.abs(otherWeights[0] ?? 0) / 100, MARK_DECIMALS),
    feedback: choices[correctIndex].feedback,
  };
}

function convertBlock({ source, topic }) {
  if (source.length > MAX_BLOCK_LENGTH) return { problem: 'This question is too long.' };
  let parsed;
  try {
    [parsed] = giftParser.parse(escapeLiteralText(source));
  } catch {
    return {
      problem:
        'This question could not be read. Check its { and }, and leave an empty line between questions.',
    };
  }
  if (parsed.type === 'Description') return { problem: 'This text has no options in { and }.' };
  const typeLabel = UNSUPPORTED_TYPE_LABELS[parsed.type];
  if (typeLabel) {
    return {
      problem: `${typeLabel} questions are not supported. Use multiple choice or true/false.`,
    };
  }

  const { problem, feedback, ...answers } =
    parsed.type === 'TF' ? convertTrueFalse(parsed) : convertMultipleChoice(parsed);
  if (problem) return { problem };
  const explanation = convertRichText(parsed.globalFeedback ?? feedback);
  return {
    question: { text: convertRichText(parsed.stem), ...answers, marks: 1, topic, explanation },
    warning: /<img\b/i.test(source) && 'GIFT files hold no pictures. Add this one in the editor.',
  };
}

/** Lazy, so that the caller can stop at its limit and yield between questions. */
export function* parseGift(text) {
  for (const block of splitBlocks(text)) yield { line: block.line, ...convertBlock(block) };
}
