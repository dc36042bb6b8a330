import { randomUUID } from 'node:crypto';
import { enrollStudents } from '../../services/batches/enrollments.js';
import { raiseMonthlyInvoices } from '../../services/fees/planInvoices.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';
import { getNotificationTitles } from '../support/notifications.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createFeeParties, getBody, listInvoices, payAtOffice } from './support.js';

const MONTHLY = { kind: 'monthly', dueDates: ['2030-01-15'], monthCount: 3 };
const server = setUpTestServer();
let admin, batch, student;

function setDate(localDate) {
  server.clock.advance(new Date(`${localDate}T12:00+05:30`) - server.clock.now());
}

beforeEach(async () => {
  setDate('2030-01-05');
  ({ admin, batch, student } = await createFeeParties(server));
});

function createPlan(overrides) {
  return admin.api.post('/fee-plans').send({
    batchId: batch.id,
    name: 'Physics',
    kind: 'instalments',
    amountMinor: 1_000_000,
    dueDates: ['2030-01-15', '2030-02-15', '2030-03-15'],
    ...overrides,
  });
}

async function createJoiner() {
  const joiner = await createUser(server, 'student');
  await joiner.api.post('/batches/join').send({ joinCode: batch.joinCode }).expect(200);
  return joiner;
}

async function listField(user, fieldName) {
  return (await listInvoices(user)).map((invoice) => invoice[fieldName]);
}

describe('instalments', () => {
  test('are raised for current students, with tax', async () => {
    await createPlan({ taxRateBp: 1800 }).expect(201);

    expect(await listField(student, 'amountMinor')).toEqual([393_412, 393_294, 393_294]);
  });

  test('alert a student once', async () => {
    await createPlan();

    expect(await getNotificationTitles(server, student)).toEqual(['New fee invoice']);
  });

  test('give a later joiner a week for an instalment whose date has passed', async () => {
    await createPlan();
    setDate('2030-02-01');

    expect(await listField(await createJoiner(), 'dueAt')).toEqual([
      '2030-02-08T18:29:00.000Z',
      '2030-02-15T18:29:00.000Z',
      '2030-03-15T18:29:00.000Z',
    ]);
  });

  test('reach students who join while the plan is being created', async () => {
    const [, ...joiners] = await Promise.all([createPlan(), createJoiner(), createJoiner()]);

    for (const joiner of joiners) expect(await listInvoices(joiner)).toHaveLength(3);
  });

  test('are not raised again for a readmitted student, even if voided', async () => {
    await createPlan();
    const [invoice] = await listInvoices(student);
    await admin.api.post(`/invoices/${invoice.id}/void`).send({ reason: 'Waived' });
    await admin.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);

    await enrollStudents(server.context, batch.id, [student.id]);

    expect(await listInvoices(student)).toHaveLength(3);
  });

  test('are raised once by a repeated request', async () => {
    const id = randomUUID();

    await Promise.all([createPlan({ id }).expect(201), createPlan({ id }).expect(201)]);

    expect(await listInvoices(student)).toHaveLength(3);
  });

  test('must be in date order', async () => {
    await createPlan({ dueDates: ['2030-02-15', '2030-01-15'] }).expect(400);
  });
});

describe('a student who is removed after the first instalment', () => {
  const voidAfterRemoval = (user) =>
    user.api.post(`/students/${student.id}/invoices/void-after-removal`);
  let classmate;

  beforeEach(async () => {
    await createPlan();
    classmate = await createJoiner();
    setDate('2030-02-01');
    await admin.api.delete(`/batches/${batch.id}/students/${student.id}`).expect(204);
  });

  test('has the later instalments listed for the office', async () => {
    const { items } = await getBody(admin, '/invoices', {
      status: 'after_removal',
      batchId: batch.id,
    });

    expect(items).toMatchObject([
      { studentId: student.id, description: 'Physics, instalment 2 of 3' },
      { studentId: student.id, description: 'Physics, instalment 3 of 3' },
    ]);
  });

  test('has the later instalments totalled', async () => {
    const totals = await getBody(admin, `/students/${student.id}/invoices`);

    expect(totals.dueAfterRemovalMinor).toBe(666_600);
  });

  test('still owes the first instalment after the office voids the later ones', async () => {
    await voidAfterRemoval(admin).expect(204);

    expect(await listField(student, 'status')).toEqual(['due', 'void', 'void']);
    expect(await listField(classmate, 'status')).toEqual(['due', 'due', 'due']);
  });

  test('cannot void them', async () => {
    await voidAfterRemoval(student).expect(403);
  });
});

describe('monthly plans', () => {
  test('raise each month once, ten days ahead', async () => {
    await createPlan(MONTHLY);

    for (const date of ['2030-02-05', '2030-02-06', '2030-03-04']) {
      setDate(date);
      await server.runTask('raiseMonthlyInvoices');
    }

    const expected = ['Physics, January 2030', 'Physics, February 2030'];
    expect(await listField(student, 'description')).toEqual(expected);
  });

  test('do not charge a later joiner for past months', async () => {
    await createPlan(MONTHLY);
    setDate('2030-02-20');

    expect(await listField(await createJoiner(), 'description')).toEqual([
      'Physics, February 2030',
    ]);
  });

  test('stop charging a removed student', async () => {
    await createPlan(MONTHLY);
    await admin.api.delete(`/batches/${batch.id}/students/${student.id}`);
    setDate('2030-02-10');

    await server.runTask('raiseMonthlyInvoices');

    expect(await listInvoices(student)).toHaveLength(1);
  });

  test('cannot start in a past month', async () => {
    await createPlan({ ...MONTHLY, dueDates: ['2029-12-15'] }).expect(400);
  });
});

describe('a moved student', () => {
  let newBatch;

  const getMovePath = (fromBatch) => `/batches/${fromBatch.id}/students/${student.id}/move`;
  const moveStudent = (fromBatch, toBatch, overrides) =>
    admin.api
      .post(getMovePath(fromBatch))
      .send({ batchId: toBatch.id, ...overrides })
      .expect(204);
  const getOutstandingMinor = async () =>
    (await getBody(student, `/students/${student.id}/invoices`)).outstandingMinor;

  async function createBatchWithPlan(planOverrides) {
    const { batch: createdBatch } = await createBatchWithMembers(server);
    await createPlan({ batchId: createdBatch.id, ...planOverrides }).expect(201);
    return createdBatch;
  }

  describe('between instalment plans of 10,000 and 12,000', () => {
    beforeEach(async () => {
      await createPlan();
      newBatch = await createBatchWithPlan({ amountMinor: 1_200_000 });
      setDate('2030-02-01');
    });

    test('is billed only the difference', async () => {
      await moveStudent(batch, newBatch);

      expect(await getOutstandingMinor()).toBe(1_200_000);
      expect(await listField(student, 'description')).toContain(
        'Physics, instalment 3 of 3 (difference)',
      );
    });

    test('is credited for a paid invoice but not for a voided one', async () => {
      const [firstInvoice, secondInvoice] = await listInvoices(student);
      await payAtOffice(admin, firstInvoice).expect(201);
      await admin.api.post(`/invoices/${secondInvoice.id}/void`).send({ reason: 'Error' });

      await moveStudent(batch, newBatch);

      expect(await getOutstandingMinor()).toBe(1_200_000 - firstInvoice.amountMinor);
    });

    test('has no invoice marked as due after leaving', async () => {
      await moveStudent(batch, newBatch);

      expect(await listField(student, 'isDueAfterRemoval')).not.toContain(true);
    });

    test('is billed in full if the office chooses so', async () => {
      await moveStudent(batch, newBatch, { fees: 'full' });

      expect(await getOutstandingMinor()).toBe(2_200_000);
    });

    test('is not billed the credited instalments when invoices are next raised', async () => {
      await moveStudent(batch, newBatch);

      await createPlan({
        batchId: newBatch.id,
        kind: 'once',
        amountMinor: 100,
        dueDates: ['2030-03-01'],
      }).expect(201);

      expect(await getOutstandingMinor()).toBe(1_200_100);
    });

    test('keeps the credit through a second move', async () => {
      await moveStudent(batch, newBatch);

      await moveStudent(newBatch, await createBatchWithPlan({ amountMinor: 1_500_000 }));

      expect(await getOutstandingMinor()).toBe(1_500_000);
    });

    test('is billed nothing more for moving back and forth', async () => {
      await moveStudent(batch, newBatch);

      await moveStudent(newBatch, batch);
      await moveStudent(batch, newBatch);

      expect(await getOutstandingMinor()).toBe(1_200_000);
    });

    test('has the amounts shown to the office beforehand', async () => {
      expect(await getBody(admin, getMovePath(batch), { batchId: newBatch.id })).toEqual({
        billedMinor: 1_000_000,
        newFeeMinor: 1_200_000,
        creditMinor: 1_000_000,
      });
    });
  });

  test('is billed once for each month, also one that the new batch raises later', async () => {
    await createPlan({ ...MONTHLY, dueDates: ['2030-01-06'] });
    newBatch = await createBatchWithPlan({ ...MONTHLY, dueDates: ['2030-01-25'] });
    setDate('2030-01-29');
    await raiseMonthlyInvoices(server.context);
    await moveStudent(batch, newBatch);

    for (const date of ['2030-02-20', '2030-03-20']) {
      setDate(date);
      await raiseMonthlyInvoices(server.context);
    }

    expect(await listField(student, 'description')).toEqual([
      'Physics, January 2030',
      'Physics, February 2030',
      'Physics, March 2030',
    ]);
  });

  test('stays in the batch if the new one does not exist', async () => {
    await createPlan();

    await admin.api.post(getMovePath(batch)).send({ batchId: randomUUID() }).expect(404);

    await student.api.get(`/batches/${batch.id}`).expect(200);
  });
});

describe('stopping', () => {
  const stopPlan = (plan, voidsUnpaid) =>
    admin.api.post(`/fee-plans/${plan.id}/stop`).send({ voidsUnpaid }).expect(200);

  test('a stopped plan charges no joiner', async () => {
    await stopPlan((await createPlan()).body, false);

    expect(await listInvoices(await createJoiner())).toEqual([]);
  });

  test('withdrawing a plan voids only its unpaid invoices', async () => {
    const { body: plan } = await createPlan();
    await payAtOffice(admin, (await listInvoices(student))[0]);

    await stopPlan(plan, true);

    expect(await listField(student, 'status')).toEqual(['void', 'void', 'paid']);
  });
});

describe('scholarships', () => {
  const setScholarship = (rateBp) =>
    admin.api
      .put(`/students/${student.id}/scholarship`)
      .send({ label: 'Merit', rateBp })
      .expect(200);

  test('reduce invoices that are raised later', async () => {
    await setScholarship(2500);

    await createPlan({ kind: 'once', dueDates: ['2030-01-15'], taxRateBp: 1800 });

    expect(await listInvoices(student)).toMatchObject([
      { discountLabel: 'Merit', discountMinor: 250_000, taxMinor: 135_000, amountMinor: 885_000 },
    ]);
  });

  test('leave paid and manually discounted invoices unchanged', async () => {
    await createPlan();
    const [first, second] = await listInvoices(student);
    await payAtOffice(admin, first);
    await admin.api.put(`/invoices/${second.id}/discount`).send({ discountMinor: 100 });

    await setScholarship(5000);

    expect(await listField(student, 'discountMinor')).toEqual([100, 166_650, 0]);
  });

  test('of 100% waive the fee', async () => {
    await createPlan();

    await setScholarship(10_000);

    expect(await listField(student, 'status')).toEqual(['waived', 'waived', 'waived']);
  });

  test('restore the full fee when removed', async () => {
    await setScholarship(10_000);
    await createPlan();

    await admin.api.delete(`/students/${student.id}/scholarship`).expect(204);

    expect(await listField(student, 'amountMinor')).toEqual([333_400, 333_300, 333_300]);
  });
});
