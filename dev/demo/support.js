import { addDays, fromLocalDateTime, toLocalDate } from '@frontbench/rules/dates';
import { mapKeys } from 'es-toolkit/object';
import { snakeCase } from 'es-toolkit/string';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { raw, sql } from '../../server/db/index.js';
import { withTemporaryDirectory } from '../../server/services/files/temporaryDirectory.js';
import { storeUpload } from '../../server/services/files/uploads.js';

export const DEMO_TIME_ZONE = 'Asia/Kolkata';

/** The instant of the local `clockTime` (HH:mm), `dayOffset` days from today. */
export function getDemoTime(dayOffset, clockTime = '10:00') {
  const localDate = addDays(toLocalDate(new Date(), DEMO_TIME_ZONE), dayOffset);
  return fromLocalDateTime(`${localDate}T${clockTime}`, DEMO_TIME_ZONE);
}

/** A seeded Park–Miller generator of numbers in (0, 1), so that the demo is reproducible. */
export function createRandom(seed) {
  let state = seed + 123_456;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Inserts camelCase `rows` in one statement and returns the stored rows. */
export function insertRows({ db }, tableName, rows) {
  if (rows.length === 0) return [];
  const records = rows.map((row) => mapKeys(row, (value, key) => snakeCase(key)));
  const columns = raw([...new Set(records.flatMap(Object.keys))].join(', '));
  return db.findAll(sql`
    insert into ${raw(tableName)} (${columns})
    select ${columns} from json_populate_recordset(null::${raw(tableName)}, ${JSON.stringify(records)})
    returning *`);
}

/** Stores `buffer` as an upload of `owner` and returns the file, with its `url`. */
export function storeBuffer(context, owner, name, buffer) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'upload');
    await writeFile(filePath, buffer);
    return storeUpload(context, owner, { path: filePath, name, size: buffer.length });
  });
}
