import { formatCount } from '@frontbench/rules/text';
import { groupBy, uniqBy } from 'es-toolkit/array';
import { isUniqueViolation, sql, withTransaction } from '../../db/index.js';
import { ConflictError } from '../../errors.js';
import { enrollAndNotifyStudents } from '../admin/batchMembers.js';
import { recordAuditEntry } from '../audit.js';
import { getPublicInstitute } from '../institute.js';
import { loadBatchIndex, loadKnownPeople, normalizeName } from './matching.js';
import { RosterPlan } from './RosterPlan.js';
import { catchRowRefusal, readRoster } from './rosterRows.js';

function countResults(plan, rows) {
  const countRows = (outcome) => rows.filter((row) => row.outcome === outcome).length;
  return {
    created: countRows('created'),
    matched: countRows('matched'),
    refused: countRows('refused'),
    newParents: [...plan.newPeople].filter(({ role }) => role === 'parent').length,
    enrollments: plan.enrollments.length,
  };
}

async function planRoster(context, buffer) {
  const institute = await getPublicInstitute(context);
  const roster = await readRoster(buffer, institute.phoneCountry);
  const entries = roster.rows.map(({ entry }) => entry).filter(Boolean);
  const batchIndex = await loadBatchIndex(context);
  const plan = new RosterPlan(await loadKnownPeople(context, entries), batchIndex, institute);

  // Offices often name the parent on only one sibling's row.
  const parentNamesByPhone = new Map(
    entries
      .filter(({ parentPhone, parentName }) => parentPhone && parentName)
      .map(({ parentPhone, parentName }) => [parentPhone, parentName]),
  );
  const rows = roster.rows.map(({ entry, ...row }) => {
    const refusedRow = { ...row, outcome: 'refused', changes: [], notes: [] };
    if (!entry) return refusedRow;
    const parentName = entry.parentName ?? parentNamesByPhone.get(entry.parentPhone);
    return { ...refusedRow, ...catchRowRefusal(() => plan.addEntry({ ...entry, parentName })) };
  });

  const batchNames = uniqBy(
    entries.map(({ batchName }) => batchName).filter(Boolean),
    normalizeName,
  );
  const report = {
    rows,
    counts: countResults(plan, rows),
    hasChanges: rows.some(({ outcome, changes }) => outcome === 'created' || changes.length > 0),
    unknownBatchNames: batchNames.filter((name) => !batchIndex.has(normalizeName(name))),
    unknownLabels: roster.unknownLabels,
    skippedSheetNames: roster.skippedSheetNames,
  };
  return { plan, report };
}

async function applyPlan(transaction, plan) {
  const { db, clock } = transaction;
  await db.execute(sql`
    insert into users (id, role, name, phone, email, created_at)
    select id, role, name, phone, email, ${clock.now()}
    from json_populate_recordset(null::users, ${JSON.stringify([...plan.newPeople])})`);
  await db.execute(sql`
    update users
    set phone = coalesce(users.phone, updates.phone), email = coalesce(users.email, updates.email)
    from json_populate_recordset(null::users, ${JSON.stringify([...plan.updatedPeople])}) as updates
    where users.id = updates.id`);
  await db.execute(sql`
    insert into parent_links (parent_id, student_id, status, created_at)
    select "parentId", "studentId", 'active', ${clock.now()}
    from json_to_recordset(${JSON.stringify(plan.links)}) as links ("parentId" uuid, "studentId" uuid)
    on conflict (parent_id, student_id) do update set status = 'active'`);
  for (const enrollments of Object.values(groupBy(plan.enrollments, ({ batch }) => batch.id))) {
    const studentIds = enrollments.map(({ studentId }) => studentId);
    await enrollAndNotifyStudents(transaction, enrollments[0].batch, studentIds);
  }
}

function describeImport({ created, newParents, enrollments }) {
  const totals = [
    formatCount(created, 'new student'),
    formatCount(newParents, 'new parent'),
    formatCount(enrollments, 'enrolment'),
  ];
  return `Imported a roster: ${totals.join(', ')}`;
}

/** What importRoster would do with `buffer`. It writes nothing. */
export async function previewRoster(context, buffer) {
  const { report } = await planRoster(context, buffer);
  return report;
}

/** Imports every row that is not refused, in one transaction. */
export async function importRoster(context, admin, buffer) {
  try {
    return await withTransaction(context, async (transaction) => {
      // A concurrent import waits here, and then matches the people that this one created.
      await transaction.db.execute(sql`select pg_advisory_xact_lock(hashtext('roster-import'))`);
      const { plan, report } = await planRoster(transaction, buffer);
      if (!report.hasChanges) return report;

      await applyPlan(transaction, plan);
      const summary = describeImport(report.counts);
      await recordAuditEntry(transaction, admin, { category: 'roles', summary });
      return report;
    });
  } catch (error) {
    if (
      isUniqueViolation(error, 'users_phone_key') ||
      isUniqueViolation(error, 'users_email_key')
    ) {
      throw new ConflictError(
        'Someone in this file has just signed up. Nothing was saved: import again.',
      );
    }
    throw error;
  }
}
