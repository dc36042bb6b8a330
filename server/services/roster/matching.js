import { sql } from '../../db/index.js';
import { RowRefusal } from './rosterRows.js';

/** Ignores letter case, spacing and the punctuation that separates words. */
export function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,:·/|()\p{Pd}]+/gu, ' ')
    .trim();
}

/** True when one name has every word of the other, as "Asha Verma" has "Asha". */
export function areNamesCompatible(firstName, secondName) {
  const [firstWords, secondWords] = [firstName, secondName].map((name) =>
    normalizeName(name).split(' '),
  );
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

export const getBatchLabel = (batch) => `${batch.courseTitle} - ${batch.name}`;

/** Maps the normalized name of each batch, alone and after its course's title, to its batches. */
export async function loadBatchIndex({ db }) {
  const batches = await db.findAll(sql`
    select batches.id, name, title as course_title, archived_at
    from batches join courses on courses.id = course_id order by title, name`);
  const batchIndex = new Map();
  for (const batch of batches) {
    for (const key of [batch.name, getBatchLabel(batch)].map(normalizeName)) {
      batchIndex.set(key, [...(batchIndex.get(key) ?? []), batch]);
    }
  }
  return batchIndex;
}

export function resolveBatch(batchIndex, batchName) {
  const batches = batchIndex.get(normalizeName(batchName));
  if (!batches) throw new RowRefusal(`No batch is called “${batchName}”.`);
  const runningBatches = batches.filter((batch) => !batch.archivedAt);
  if (runningBatches.length === 0) throw new RowRefusal(`The batch “${batchName}” is archived.`);
  if (runningBatches.length > 1) {
    throw new RowRefusal(
      `Several batches are called “${batchName}”. Rename one, or add the course, as in “${getBatchLabel(runningBatches[0])}”.`,
    );
  }
  return runningBatches[0];
}

/**
 * The users who have a phone number or e-mail address of `entries`, and those users' children.
 * Each has their `parentIds`, `batchIds` and `formerBatchIds`.
 */
export function loadKnownPeople({ db }, entries) {
  const phones = entries.flatMap(({ phone, parentPhone }) => [phone, parentPhone]).filter(Boolean);
  const emails = entries.flatMap(({ email, parentEmail }) => [email, parentEmail]).filter(Boolean);
  return db.findAll(sql`
    with matches as (select id from users where phone = any(${phones}) or email = any(${emails}))
    select id, role, name, phone, email, suspended_at,
      array(select parent_id from parent_links where student_id = users.id and status = 'active')
        as parent_ids,
      array(select batch_id from batch_students where student_id = users.id) as batch_ids,
      array(select batch_id from enrollments where student_id = users.id and removed_at is not null)
        as former_batch_ids
    from users
    where id in (
      select id from matches
      union
      select student_id from parent_links join matches on matches.id = parent_id
      where status = 'active')`);
}
