import { readdir } from 'node:fs/promises';
import { parseFileId } from '@frontbench/rules/files';
import { raw, sql } from '../../db/index.js';
import { createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createPeopleWithRecords } from './personalRecords.js';

const server = setUpTestServer();

async function erasePerson(person) {
  const admin = await createUser(server, 'admin');
  await person.api.post('/me/deletion').expect(200);
  await admin.api.post(`/users/${person.id}/erase`).expect(204);
  await server.runJobs();
}

/** Searches every row of every table, including the job queue's. */
async function findTablesContaining(texts) {
  const tableNames = await server.db.findValues(sql`
    select format('%I.%I', schemaname, tablename) from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const patterns = texts.map((text) => `%${text}%`);
  const matchingTableNames = [];
  for (const tableName of tableNames) {
    const query = sql`select from ${raw(tableName)} as record where record::text like any(${patterns})`;
    if (await server.db.hasRows(query)) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}

async function findStoredObjects(fileUrls) {
  const paths = await readdir(server.context.settings.FILES_DIR, { recursive: true });
  return paths.filter((path) => fileUrls.some((fileUrl) => path.includes(parseFileId(fileUrl))));
}

// When this fails, add a row for the new table to createPeopleWithRecords.
test('the fixture has a row behind every foreign key to users', async () => {
  const { student, parent, teacher } = await createPeopleWithRecords(server);
  const userIds = [student.id, parent.id, teacher.id];
  const foreignKeys = await server.db.findAll(sql`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'users'::regclass`);

  const uncoveredColumns = [];
  for (const { tableName, columnName } of foreignKeys) {
    const query = sql`select from ${raw(tableName)} where ${raw(columnName)} = any(${userIds})`;
    if (!(await server.db.hasRows(query))) uncoveredColumns.push(`${tableName}.${columnName}`);
  }

  expect(uncoveredColumns).toEqual([]);
});

describe.each([
  ['student', ['public.payments']],
  ['parent', []],
  ['teacher', []],
])('after erasing a %s', (role, retainedTables) => {
  let records;

  beforeAll(async () => {
    records = await createPeopleWithRecords(server);
    await erasePerson(records[role]);
  });

  test('their id, name, phone and e-mail are nowhere outside payment records', async () => {
    const { id, name, phone, email } = records[role];

    expect(await findTablesContaining([id, name, phone, email])).toEqual(retainedTables);
  });

  test('their files are gone from the database and from storage', async () => {
    const { personalFileUrls } = records[role];

    expect(await findTablesContaining(personalFileUrls.map(parseFileId))).toEqual([]);
    expect(await findStoredObjects(personalFileUrls)).toEqual([]);
  });

  test('study material stays', async () => {
    expect(await findStoredObjects([records.material.fileUrl])).not.toEqual([]);
  });

  test('the attempt keeps its score and rank', async () => {
    const query = sql`select score, rank from attempts where id = ${records.attempt.id}`;

    expect(await server.db.findOne(query)).toEqual({ score: 4, rank: 1 });
  });
});
