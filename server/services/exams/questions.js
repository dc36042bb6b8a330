import { LRUCache } from 'lru-cache';
import { sql } from '../../db/index.js';

const MAX_CACHED_CHARACTERS = 32_000_000;

export const QUESTION_COLUMNS = sql`
  position, text, options, correct_index, marks, negative_marks, image_url, topic, explanation,
  formulae, explanation_formulae, is_dropped`;

// Keyed by the test's version, which every edit replaces, so no node can serve a stale entry.
const questionCache = new LRUCache({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: (questions) => JSON.stringify(questions).length,
});

/** The questions of `test` in order, with their key. Callers must not modify them. */
export async function getQuestions({ db }, test) {
  const cachedQuestions = questionCache.get(test.version);
  if (cachedQuestions) return cachedQuestions;
  const questions = await db.findAll(
    sql`select ${QUESTION_COLUMNS} from questions where test_id = ${test.id} order by position`,
  );
  questionCache.set(test.version, questions);
  return questions;
}

/** The fields of a question that a student may see before the key is released. */
export function omitKey({ text, options, marks, negativeMarks, imageUrl, formulae }) {
  return { text, options, marks, negativeMarks, imageUrl, formulae };
}
