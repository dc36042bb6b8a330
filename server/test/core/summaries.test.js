import { addDays, addMilliseconds, DAY_MS } from '@frontbench/rules/dates';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { sql, withTransaction } from '../../db/index.js';
import { removeStudent } from '../../services/batches/enrollments.js';
import { setUpAssignment, submitFiles } from '../coursework/support.js';
import { createInvoice, payAtOffice } from '../fees/support.js';
import { createStudentInBatch, createUser, insertRow } from '../support/factories.js';
import { uploadImage } from '../support/files.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 12);
const TIMEOUT_PER_RUN_MS = 10_000;
const server = setUpTestServer();

// Each summary's stored rows, and the same rows computed from their sources.
const SUMMARIES = {
  unpaidTotals: [
    sql`select batch_key, due_at, sum(amount_minor) from unpaid_totals
      group by 1, 2 having sum(amount_minor) <> 0`,
    sql`select get_batch_key(batch_id), due_at, sum(amount_minor) from unpaid_invoices group by 1, 2`,
  ],
  studentPayments: [
    sql`select receipt_number, student_id from student_payments`,
    sql`select receipt_number, student_id from payments join invoices on invoices.id = invoice_id
      where student_id is not null`,
  ],
  activeStudentCount: [
    sql`select student_count from active_student_counter`,
    sql`select count(distinct student_id) from batch_students
      join batches on batches.id = batch_id join users on users.id = student_id
      where archived_at is null and suspended_at is null`,
  ],
  gradingQueue: [
    sql`select id, ungraded_due_at from submissions where ungraded_due_at is not null`,
    sql`select submissions.id, due_at from submissions
      join assignments on assignments.id = assignment_id where status = 'submitted'`,
  ],
};

async function expectSummariesMatchSources() {
  for (const [name, [stored, computed]] of Object.entries(SUMMARIES)) {
    const differences = await server.db.findAll(
      sql`(${stored} except all ${computed}) union all (${computed} except all ${stored})`,
    );
    expect({ name, differences }).toEqual({ name, differences: [] });
  }
}

const getFutureTime = (dayCount) => addMilliseconds(server.clock.now(), dayCount * DAY_MS);

// Each takes the records that selectRecords chose, and may be refused in their current state.
const ACTIONS = {
  enroll: ({ admin, batch, students }) =>
    admin.api
      .post(`/batches/${batch.id}/students`)
      .send({ studentIds: students.map(({ id }) => id) }),
  remove: ({ admin, batch, student }) =>
    admin.api.delete(`/batches/${batch.id}/students/${student.id}`),
  archive: ({ admin, batch }) => admin.api.put(`/batches/${batch.id}/archive`),
  restore: ({ admin, batch }) => admin.api.delete(`/batches/${batch.id}/archive`),
  suspend: ({ admin, student }) => admin.api.put(`/users/${student.id}/suspension`),
  endSuspension: ({ admin, student }) => admin.api.delete(`/users/${student.id}/suspension`),
  createPlan: ({ admin, batch }) =>
    admin.api.post('/fee-plans').send({
      batchId: batch.id,
      name: 'Tuition',
      kind: 'instalments',
      amountMinor: 100_000,
      dueDates: [10, 40].map((dayCount) =>
        addDays(new Date().toISOString().slice(0, 10), dayCount),
      ),
    }),
  pay: ({ admin, invoice }) => payAtOffice(admin, invoice),
  void: ({ admin, invoice }) =>
    admin.api.post(`/invoices/${invoice.id}/void`).send({ reason: 'Raised in error' }),
  discount: ({ admin, invoice }, seed) =>
    admin.api.put(`/invoices/${invoice.id}/discount`).send({ discountMinor: seed }),
  split: ({ admin, invoice }) =>
    admin.api
      .post(`/invoices/${invoice.id}/split`)
      .send({ amountMinor: 10_000, balanceDueAt: getFutureTime(60) }),
  grantScholarship: ({ admin, student }, seed) =>
    admin.api
      .put(`/students/${student.id}/scholarship`)
      .send({ label: 'Merit', rateBp: seed % 3 ? 2500 : 10_000 }),
  submit: ({ student, assignment }) => submitFiles(student, assignment, [student.fileUrl]),
  grade: ({ admin, submission }) =>
    admin.api.post(`/submissions/${submission.id}/grade`).send({ marks: 5 }),
  returnWork: ({ admin, submission }) =>
    admin.api.post(`/submissions/${submission.id}/return`).send({ comment: 'Try again.' }),
  reschedule: ({ admin, assignment }, seed) =>
    admin.api.patch(`/assignments/${assignment.id}`).send({ dueAt: getFutureTime(1 + (seed % 9)) }),
};

async function createScenario() {
  const { course, batch, student, assignment } = await setUpAssignment(server);
  const admin = await createUser(server, 'admin');
  const batches = [
    batch,
    await insertRow(server, 'batches', { courseId: course.id, name: 'Late' }),
  ];
  const students = [student, await createStudentInBatch(server, batch)];
  for (const member of students) {
    member.fileUrl = await uploadImage(member);
    await submitFiles(member, assignment, [member.fileUrl]).expect(201);
    await createInvoice(admin, member);
  }
  return { admin, batches, students, assignment };
}

async function selectRecords(scenario, seed) {
  const selectItem = (items, divisor = 1) => items[Math.floor(seed / divisor) % items.length];
  const student = selectItem(scenario.students);
  const findRows = (table) =>
    server.db.findAll(sql`select id from ${table} where student_id = ${student.id} order by ctid`);
  return {
    ...scenario,
    student,
    batch: selectItem(scenario.batches, 2),
    invoice: selectItem(await findRows(sql`invoices`), 2),
    submission: selectItem(await findRows(sql`submissions`)),
  };
}

async function eraseStudent(admin, student) {
  await server.db.execute(
    sql`update users set deletion_requested_at = now() where id = ${student.id}`,
  );
  expect((await admin.api.post(`/users/${student.id}/erase`)).ok).toBe(true);
}

test(
  'every summary equals its sources after any mix of concurrent changes and an erasure',
  async () => {
    const succeededActions = new Set();
    async function runAction(scenario, [name, seed]) {
      const response = await ACTIONS[name](await selectRecords(scenario, seed), seed);
      expect({ name, isServerError: response.serverError }).toEqual({ name, isServerError: false });
      if (response.ok) succeededActions.add(name);
    }
    async function checkScenario(steps) {
      const scenario = await createScenario();
      for (const actions of steps) {
        await Promise.all(actions.map((action) => runAction(scenario, action)));
        await expectSummariesMatchSources();
      }
      await eraseStudent(scenario.admin, scenario.students[0]);
      await expectSummariesMatchSources();
    }
    const anyAction = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(1000));
    const anyStep = fc.array(anyAction, { minLength: 1, maxLength: 4 });
    const anySteps = fc.array(anyStep, { minLength: 8, maxLength: 14 });

    await fc.assert(fc.asyncProperty(anySteps, checkScenario), { numRuns: RUN_COUNT });

    expect(succeededActions).toEqual(new Set(Object.keys(ACTIONS)));
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);

describe('while another transaction is open', () => {
  async function createInvoicesDueTogether() {
    const { admin, students } = await createScenario();
    const dueAt = getFutureTime(5);
    const invoices = await Promise.all(
      range(3).map(() => createInvoice(admin, students[0], { dueAt })),
    );
    return { admin, invoices, dueAt };
  }

  function payDuringVoid(admin, [voidedInvoice, paidInvoice]) {
    return withTransaction(server.context, async ({ db }) => {
      await db.execute(sql`update invoices set status = 'void' where id = ${voidedInvoice.id}`);
      await payAtOffice(admin, paidInvoice).expect(201);
    });
  }

  test('a payment does not wait for the unpaid total that both change', async () => {
    const { admin, invoices } = await createInvoicesDueTogether();

    await payDuringVoid(admin, invoices);

    await expectSummariesMatchSources();
  });

  test("the next change merges that total's rows", async () => {
    const { admin, invoices, dueAt } = await createInvoicesDueTogether();
    await payDuringVoid(admin, invoices);

    await payAtOffice(admin, invoices[2]).expect(201);

    expect(await server.db.hasRows(sql`select from unpaid_totals where due_at = ${dueAt}`)).toBe(
      false,
    );
  });

  test("removals from both of a student's batches lower the active count", async () => {
    const { admin, batches, students } = await createScenario();
    await ACTIONS.enroll({ admin, batch: batches[1], students });

    await withTransaction(server.context, async (transaction) => {
      await removeStudent(transaction, admin, batches[0].id, students[0].id);
      await removeStudent(server.context, admin, batches[1].id, students[0].id);
    });

    await expectSummariesMatchSources();
  });
});
