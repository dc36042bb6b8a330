import { LRUCache } from 'lru-cache';
import { sql } from '../../db/index.js';

const MAX_CACHED_CHARACTERS = 32_000_000;

// Keyed by the test's version, which every edit replaces, so no node can serve a stale entry.
const paperCache = new LRUCache({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: (paper) => JSON.stringify(paper).length,
});

async function loadPaper({ db }, testId) {
  const formulae = await db.findOne(
    sql`select formulae, explanation_formulae from tests where id = ${testId}`,
  );
  const questions = await db.findAll(sql`
    select position, text, options, correct_index, marks, negative_marks, image_url, topic,
      explanation, is_dropped
    from questions where test_id = ${testId} order by position`);
  return { questions, ...formulae };
}

/** Returns `{ questions, formulae, explanationFormulae }`, key included. Do not modify it. */
export async function getPaper(context, { id, version }) {
  const cachedPaper = paperCache.get(version);
  if (cachedPaper) return cachedPaper;
  const paper = await loadPaper(context, id);
  paperCache.set(version, paper);
  return paper;
}

/** The part of a paper that a student may see before the key is released. */
export function omitKey({ questions, formulae }) {
  return {
    questions: questions.map(({ text, options, marks, negativeMarks, imageUrl }) => ({
      text,
      options,
      marks,
      negativeMarks,
      imageUrl,
    })),
    formulae,
  };
}
