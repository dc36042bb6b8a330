import { addMilliseconds, DAY_MS, HOUR_MS } from '@frontbench/rules/dates';
import { PAYABLE_STATUSES } from '@frontbench/rules/invoices';
import { sql, withTransaction } from '../../db/index.js';
import { notifyAmountsDue } from './familyAlerts.js';

const INVOICES_PER_TRANSACTION = 500;

// A reminder covers invoices whose due time is within the offsets from now. For a due time at the
// end of a day, these fall at about 9 am: two days before the due date, and the day after it.
const REMINDERS = [
  { stage: 1, title: 'Fee due soon', fromOffsetMs: 0, toOffsetMs: 2 * DAY_MS + 15 * HOUR_MS },
  { stage: 2, title: 'Fee overdue', fromOffsetMs: -7 * DAY_MS, toOffsetMs: -9 * HOUR_MS },
];

/** Returns the number of invoices whose families were reminded. */
function sendNextReminders(context, { stage, title, fromOffsetMs, toOffsetMs }) {
  const now = context.clock.now();
  return withTransaction(context, async (transaction) => {
    const invoices = await transaction.db.findAll(sql`
      update invoices set reminder_stage = ${stage}
      where id in (
        select id from unpaid_invoices
        where status = any(${PAYABLE_STATUSES}) and reminder_stage < ${stage}
          and due_at > ${addMilliseconds(now, fromOffsetMs)}
          and due_at <= ${addMilliseconds(now, toOffsetMs)}
        limit ${INVOICES_PER_TRANSACTION} for update skip locked)
      returning *`);
    await notifyAmountsDue(transaction, invoices, { eventName: `fee-reminder-${stage}`, title });
    return invoices.length;
  });
}

export async function sendFeeReminders(context) {
  for (const reminder of REMINDERS) {
    let remindedCount;
    do {
      remindedCount = await sendNextReminders(context, reminder);
    } while (remindedCount > 0);
  }
}
