import { findAnswer } from './answers.js';

const OPTION_PATTERN = /^\(?([a-z])[.)]\s*(.*)$/is;
const ANSWER_PATTERN = /^ans(?:wer)?\s*:([^{}]*)$/i;

export function isAiken(text) {
  return text.split('\n').some((line) => ANSWER_PATTERN.test(line.trim()));
}

function convertBlock({ line, textLines, options, answer }) {
  if (options.length === 0) {
    return {
      line,
      problem: 'This text has no options below it. Start them with “A.”, “B.” and so on.',
    };
  }
  if (answer === undefined) {
    return {
      line,
      problem: 'The options must run A, B, C and end with a line such as “ANSWER: B”.',
    };
  }
  const { correctIndex, problem } = findAnswer(answer, options);
  if (problem) return { line, problem };
  return { line, question: { text: textLines.join('\n'), options, correctIndex, marks: 1 } };
}

/** Returns the text of `content` if it is the option that follows those of `block`. */
function matchNextOption(block, content) {
  const [, letter, optionText] = content.match(OPTION_PATTERN) ?? [];
  const expectedLetter = String.fromCharCode('A'.charCodeAt(0) + block.options.length);
  return letter?.toUpperCase() === expectedLetter ? optionText : undefined;
}

/** Every non-empty line belongs to exactly one entry, so nothing is dropped without a problem. */
export function parseAiken(text) {
  const blocks = [];
  const lines = text.split('\n').map((line) => line.trim());
  let block = null;
  for (const [index, content] of lines.entries()) {
    if (!content) continue;
    const answer = content.match(ANSWER_PATTERN)?.[1].trim();
    const option = block ? matchNextOption(block, content) : undefined;

    if (block && answer !== undefined) {
      block.answer = answer;
      block = null;
    } else if (option !== undefined) block.options.push(option);
    else if (block?.options.length === 0 && lines[index - 1]) block.textLines.push(content);
    else {
      block = { line: index + 1, textLines: [content], options: [] };
      blocks.push(block);
    }
  }
  return blocks.map(convertBlock);
}
