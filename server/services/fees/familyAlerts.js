import { formatDate } from '@frontbench/rules/dates';
import { formatMoney } from '@frontbench/rules/money';
import { keyBy } from 'es-toolkit/array';
import { sql } from '../../db/index.js';
import { getInstitute } from '../institute.js';
import { notifyEach } from '../notifications/notify.js';

/** Sends each `{ invoice, eventKey, title, body }` to the invoice's student and their parents. */
export async function notifyFamilies(context, alerts) {
  if (alerts.length === 0) return;
  const students = await context.db.findAll(sql`
    select id, name, array(
      select parent_id from parent_links where student_id = users.id and status = 'active'
    ) as parent_ids
    from users where id = any(${alerts.map(({ invoice }) => invoice.studentId)})`);
  const studentsById = keyBy(students, (student) => student.id);

  const notifications = alerts.flatMap(({ invoice, ...alert }) => {
    const student = studentsById[invoice.studentId];
    if (!student) return [];
    const target = { type: 'invoice', id: invoice.id };
    const notification = { ...alert, kind: 'fees', target, subjectUserId: student.id };
    const parentBody = `${student.name}: ${alert.body}`;
    return [
      { ...notification, userId: student.id },
      ...student.parentIds.map((userId) => ({ ...notification, userId, body: parentBody })),
    ];
  });
  await notifyEach(context, notifications);
}

/** Tells each family an invoice's amount and due date, once per `eventName`. */
export async function notifyAmountsDue(context, invoices, { eventName, title }) {
  const { timeZone } = await getInstitute(context);
  const alerts = invoices.map((invoice) => {
    const amount = formatMoney(invoice.amountMinor, invoice.currency);
    const body = `${amount} for ${invoice.description}, due ${formatDate(invoice.dueAt, timeZone)}.`;
    return { invoice, eventKey: `${eventName}:${invoice.id}`, title, body };
  });
  await notifyFamilies(context, alerts);
}

export function notifyNewInvoices(context, invoices) {
  const dueInvoices = invoices.filter((invoice) => invoice.status === 'due');
  return notifyAmountsDue(context, dueInvoices, {
    eventName: 'invoice-raised',
    title: 'New fee invoice',
  });
}
