import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import { startPaymentGateway } from '../../dev/paymentGateway/index.js';
import { sql, withTransaction } from '../../server/db/index.js';
import { enqueueJob } from '../../server/services/jobQueue.js';
import { createFeeParties, createInvoice, startPayment } from '../../server/test/fees/support.js';
import {
  ANSWERS_SCORING,
  createBatchWithTest,
  saveAnswers,
  startAttempt,
  submitAnswers,
} from '../../server/test/support/exams.js';
import { createStudentInBatch, createUser } from '../../server/test/support/factories.js';
import { createPdf, uploadFile } from '../../server/test/support/files.js';
import { reservePort } from '../../server/test/support/ports.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { waitForBlockedQuery } from '../support/databaseFaults.js';
import { setUpInstallation } from '../support/productionServer.js';

const installation = setUpInstallation();

test('in an exam rush, every acknowledged save survives and each student has one score', async () => {
  const node = await installation.startNode();
  const { batch, exam } = await createBatchWithTest(node);
  const candidates = await Promise.all(
    Array.from({ length: 40 }, async () => {
      const student = await createStudentInBatch(node, batch);
      return { student, attempt: await startAttempt(student, exam), acknowledgedRevision: 0 };
    }),
  );
  const rush = Promise.allSettled(
    candidates.map(async (candidate) => {
      for (let revision = 1; revision <= 1000; revision++) {
        await saveAnswers(
          candidate.student,
          candidate.attempt,
          ANSWERS_SCORING[7],
          revision,
        ).expect(200);
        candidate.acknowledgedRevision = revision;
      }
    }),
  );
  await waitUntil(() => candidates.every(({ acknowledgedRevision }) => acknowledgedRevision > 1));

  await node.restartAfterKill();
  await rush;

  for (const { student, attempt, acknowledgedRevision } of candidates) {
    const resumedAttempt = await startAttempt(student, exam);
    expect(resumedAttempt).toMatchObject({ id: attempt.id, deadline: attempt.deadline });
    expect(resumedAttempt.revision).toBeGreaterThanOrEqual(acknowledgedRevision);
    await submitAnswers(student, attempt, resumedAttempt.answers).expect(200);
  }
  expect(await node.db.findValues(sql`select score from attempts`)).toEqual(
    candidates.map(() => 7),
  );
});

test('during an upload, the finished file survives and the partial one leaves no record', async () => {
  const node = await installation.startNode();
  const student = await createUser(node, 'student');
  const pdf = await createPdf({ byteCount: 500_000 });
  const finishedUrl = await uploadFile(student, pdf, 'finished.pdf');
  const countTemporaryFiles = async () =>
    (await readdir(installation.directory)).filter((name) => name !== '.data').length;
  await waitUntil(async () => (await countTemporaryFiles()) === 0);
  const partialUpload = http.request(`${node.url}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${student.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  const uploadFailure = once(partialUpload, 'error');
  partialUpload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="partial.pdf"\r\n\r\n',
  );
  partialUpload.write(pdf);
  await waitUntil(countTemporaryFiles);

  await node.restartAfterKill();
  await uploadFailure;

  expect((await student.api.get(finishedUrl)).body.equals(pdf)).toBe(true);
  expect(await node.db.findValues(sql`select name from files`)).toEqual(['finished.pdf']);
});

test('while recording a payment, the invoice still settles with one receipt', async () => {
  const PORT = await reservePort();
  const gateway = await startPaymentGateway({
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  });
  try {
    const node = await installation.startNode({ PORT, ...gateway.settings });
    const { admin, student } = await createFeeParties(node);
    const paymentId = await startPayment(student, await createInvoice(admin, student));

    await withTransaction(node, async ({ db }) => {
      await db.execute(sql`lock table payments in exclusive mode`);
      const webhookDelivery = gateway.store.updatePayment(paymentId, {
        status: 'succeeded',
        payment_method: 'upi',
      });
      await waitForBlockedQuery(node, 'payments');
      await node.restartAfterKill();
      await webhookDelivery;
    });
    // Runs the every-minute job now.
    await enqueueJob(node, 'reconcilePayments', {});

    await waitUntil(() => node.db.hasRows(sql`select from invoices where status = 'paid'`));
    expect(await node.db.findValues(sql`select receipt_number from payments`)).toEqual([1]);
  } finally {
    await gateway.close();
  }
});

test('while announcing to 5,000 people, each still gets exactly one notification', async () => {
  const node = await installation.startNode();
  const admin = await createUser(node, 'admin');
  await node.db.execute(
    sql`insert into users (role, name) select 'student', 'Student' from generate_series(2, 5000)`,
  );

  await withTransaction(node, async ({ db }) => {
    await db.execute(sql`lock table notifications in exclusive mode`);
    // The reply arrives although no notification can be written yet.
    await admin.api
      .post('/announcements')
      .send({ title: 'Holiday', body: 'Closed on Monday.' })
      .expect(201);
    await waitForBlockedQuery(node, 'notifications');
    await node.restartAfterKill();
  });

  await waitUntil(() => node.db.hasRows(sql`select from notifications limit 1`));
  expect(
    await node.db.findOne(
      sql`select count(*) as row_count, count(distinct user_id) as user_count from notifications`,
    ),
  ).toEqual({
    rowCount: 5000,
    userCount: 5000,
  });
});
