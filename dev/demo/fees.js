import { addDays, toLocalDate } from '@frontbench/rules/dates';
import { getDueTime } from '@frontbench/rules/feePlans';
import { sortBy } from 'es-toolkit/array';
import { sql } from '../../server/db/index.js';
import { generateGatewayId } from '../../server/services/fees/gatewayCalls.js';
import { withLockedInvoice } from '../../server/services/fees/invoiceRecords.js';
import { createInvoice } from '../../server/services/fees/invoices.js';
import { recordPayment } from '../../server/services/fees/ledger.js';
import { createFeePlan } from '../../server/services/fees/plans.js';
import { setScholarship } from '../../server/services/fees/scholarships.js';
import { createRandom, DEMO_TIME_ZONE, getDemoTime } from './support.js';

const METHODS = ['upi', 'upi', 'upi', 'card', 'cash', 'cash', 'cheque', 'bank_transfer'];
const TAX_RATE_BP = 1800;

const getDemoDate = (dayOffset) => addDays(toLocalDate(new Date(), DEMO_TIME_ZONE), dayOffset);
const withClockAt = (context, time) => ({ ...context, clock: { now: () => time } });

async function seedPlans(context, admin, [physics, chemistry, mathematics]) {
  const seedPlan = (dayOffset, batch, { dueDayOffsets, ...plan }) =>
    createFeePlan(withClockAt(context, getDemoTime(dayOffset)), admin, {
      ...plan,
      batchId: batch.id,
      taxRateBp: TAX_RATE_BP,
      dueDates: dueDayOffsets.map(getDemoDate),
    });
  await seedPlan(-71, physics, {
    name: 'Physics',
    kind: 'instalments',
    amountMinor: 4_500_000,
    dueDayOffsets: [-62, -12, 8],
  });
  await seedPlan(-50, chemistry, {
    name: 'Chemistry course fee',
    kind: 'once',
    amountMinor: 2_400_000,
    dueDayOffsets: [-35],
  });
  await seedPlan(-12, mathematics, {
    name: 'Mathematics',
    kind: 'monthly',
    amountMinor: 250_000,
    monthCount: 6,
    dueDayOffsets: [-2],
  });
}

function buildPaymentDetails(random) {
  const method = METHODS[Math.floor(random() * METHODS.length)];
  if (method === 'cash') return { method, reference: '' };
  if (method === 'cheque' || method === 'bank_transfer') {
    return { method, reference: String(100_000 + Math.floor(random() * 899_999)) };
  }
  const sessionId = generateGatewayId('pay');
  return { method, sessionId, reference: sessionId };
}

function seedPayment(context, admin, { invoiceId, paidAt, ...details }) {
  const actor = details.sessionId ? null : admin;
  return withLockedInvoice(withClockAt(context, paidAt), invoiceId, (transaction, invoice) =>
    recordPayment(transaction, actor, invoice, { ...details, amountMinor: invoice.amountMinor }),
  );
}

/** Most invoices that have fallen due are paid near their date, and the last one twice. */
async function seedPayments(context, admin, [asha, kabir, rohan]) {
  const random = createRandom(8);
  const invoices = await context.db.findAll(sql`
    select invoices.id, student_id, floor(date_part('epoch', due_at - now()) / 86400) as day_offset
    from unpaid_invoices as invoices join users on users.id = student_id
    where due_at < now() and student_id <> ${rohan.id} order by due_at, name`);
  const payments = invoices
    .filter(({ studentId }) => random() < 0.88 || [asha.id, kabir.id].includes(studentId))
    .map(({ id, dayOffset }) => {
      const paidDayOffset = Math.min(dayOffset - 8 + Math.floor(random() * 13), -1);
      const paidAt = getDemoTime(paidDayOffset, `${10 + Math.floor(random() * 9)}:20`);
      return { invoiceId: id, paidAt, ...buildPaymentDetails(random) };
    });
  const sortedPayments = sortBy(payments, ['paidAt']);
  const sessionId = generateGatewayId('pay');
  const duplicate = { ...sortedPayments.at(-1), method: 'upi', sessionId, reference: sessionId };
  for (const payment of [...sortedPayments, duplicate]) await seedPayment(context, admin, payment);
}

export async function seedFees(context, { admin, students, batches }) {
  const kabir = students[1];
  const scholarship = { label: 'Merit scholarship', rateBp: 2500 };
  await setScholarship(withClockAt(context, getDemoTime(-72)), admin, kabir.id, scholarship);
  await seedPlans(context, admin, batches);
  await seedPayments(context, admin, students);
  await createInvoice(withClockAt(context, getDemoTime(-1, '19:00')), admin, {
    studentId: kabir.id,
    description: 'All-India test series',
    amountMinor: 150_000,
    discountMinor: 0,
    taxRateBp: TAX_RATE_BP,
    dueAt: getDueTime(getDemoDate(5), DEMO_TIME_ZONE),
  });
  // These events lie in the past, so their alerts are not news.
  await context.db.execute(
    sql`update notifications set read_at = created_at, is_email_pending = false where kind = 'fees'`,
  );
}
