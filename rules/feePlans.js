import { addDays, addMonths, formatLongDate, fromLocalDateTime, getMonthEnd } from './dates.js';
import { divideAmount } from './money.js';

export const PLAN_KIND_LABELS = { once: 'Once', instalments: 'Instalments', monthly: 'Monthly' };
/** A month's invoice is raised this many days before it is due. */
export const MONTHLY_NOTICE_DAYS = 10;

/** An invoice is due by the end of its date in the institute's time zone. */
export function getDueTime(dueDate, timeZone) {
  return fromLocalDateTime(`${dueDate}T23:59`, timeZone);
}

function buildMonthlySchedule({ name, amountMinor, dueDates: [firstDueDate], monthCount }) {
  return Array.from({ length: monthCount }, (_, index) => {
    const dueDate = addMonths(firstDueDate, index);
    const monthName = formatLongDate(dueDate, 'UTC').split(' ').pop();
    return {
      description: `${name}, ${monthName} ${dueDate.slice(0, 4)}`,
      baseMinor: amountMinor,
      precedingMinor: 0,
      dueDate,
      startDate: index === 0 ? null : addDays(dueDate, -MONTHLY_NOTICE_DAYS),
      endDate: getMonthEnd(dueDate),
    };
  });
}

/**
 * The invoices that `plan` raises for each student. One with a `startDate` is raised on that date,
 * and one with an `endDate` is not charged to students who join after it.
 */
export function buildPlanSchedule(plan, currency) {
  if (plan.kind === 'monthly') return buildMonthlySchedule(plan);

  const { name, amountMinor, dueDates } = plan;
  const amounts = divideAmount(amountMinor, dueDates.length, currency);
  return dueDates.map((dueDate, index) => ({
    description:
      plan.kind === 'once' ? name : `${name}, instalment ${index + 1} of ${dueDates.length}`,
    baseMinor: amounts[index],
    precedingMinor: amounts.slice(0, index).reduce((sum, amount) => sum + amount, 0),
    dueDate,
  }));
}
