import { MAX_OPTIONS, MIN_OPTIONS, OPTION_LETTERS } from '@frontbench/rules/tests';

export const MULTIPLE_ANSWERS_MESSAGE = 'Questions with several correct options are not supported.';

const LETTER_PATTERN = /^(?:option\s*)?\(?([a-z])[.)]?$/i;
const LETTER_LIST_PATTERN = /^[a-f](?:\s*(?:[,;&/ ]|and)\s*[a-f]){1,5}$/i;

/** Resolves an option's letter or its exact text to `{ correctIndex }`, or returns `{ problem }`. */
export function findAnswer(answer, options) {
  if (options.length < MIN_OPTIONS || options.length > MAX_OPTIONS) {
    return {
      problem: `A question needs ${MIN_OPTIONS} to ${MAX_OPTIONS} options, and this has ${options.length}.`,
    };
  }
  const instruction = 'Give the letter of the correct option.';
  if (!answer) return { problem: `The answer is missing. ${instruction}` };

  const letter = answer.match(LETTER_PATTERN)?.[1].toUpperCase();
  const letterIndex = OPTION_LETTERS.slice(0, options.length).indexOf(letter);
  if (letterIndex !== -1) return { correctIndex: letterIndex };

  const textIndex = options.findIndex((option) => option.toLowerCase() === answer.toLowerCase());
  // "2" could mean the second option, the third counted from zero, or an option that reads "2".
  const isAmbiguous = /^\d$/.test(answer) && Number(answer) <= options.length;
  if (isAmbiguous) return { problem: `The answer “${answer}” is unclear. ${instruction}` };
  if (textIndex !== -1) return { correctIndex: textIndex };
  if (LETTER_LIST_PATTERN.test(answer.replace(/\s+/g, ' '))) {
    return { problem: MULTIPLE_ANSWERS_MESSAGE };
  }
  return { problem: `The answer “${answer}” is not one of the options. ${instruction}` };
}
