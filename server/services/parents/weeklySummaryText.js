import { WORK_STATUS_LABELS } from '@frontbench/rules/assignments';
import { formatDate, formatShortDate } from '@frontbench/rules/dates';
import { formatMoney } from '@frontbench/rules/money';
import { formatScore } from '@frontbench/rules/scoring';
import { formatCount } from '@frontbench/rules/text';

const formatClassCount = (count) => formatCount(count, 'class', 'classes');

function formatAttendance({ presentCount, sessionCount }) {
  if (sessionCount === 0) return 'No classes were held this week';
  return `Attended ${presentCount} of ${formatClassCount(sessionCount)}`;
}

function formatResult(result) {
  const rank = result.rank ? `, rank ${result.rank} of ${result.rankedCount}` : '';
  return `Test “${result.title}”: ${formatScore(result)}${rank}`;
}

function formatAssignment({ title, dueAt, status, marks, maxMarks }, timeZone) {
  const outcome = status === 'graded' ? `${marks} / ${maxMarks}` : WORK_STATUS_LABELS[status];
  return `Assignment “${title}”, due ${formatShortDate(dueAt, timeZone)}: ${outcome}`;
}

function formatInvoice({ description, amountMinor, currency, dueAt }, timeZone) {
  const amount = formatMoney(amountMinor, currency);
  return `Fee “${description}”: ${amount}, due ${formatDate(dueAt, timeZone)}`;
}

function formatComingWeek(weekEvents) {
  const testCount = weekEvents.filter(({ type }) => type === 'test').length;
  const classCount = weekEvents.length - testCount;
  return `Coming week: ${formatClassCount(classCount)} and ${formatCount(testCount, 'test')}`;
}

/** One child's part of the e-mail. It lists the overdue invoices and the next one. */
export function formatChildSummary(child, overview, period, timeZone) {
  const { attendance, results, assignments, unpaidInvoices, weekEvents } = overview;
  const overdueCount = unpaidInvoices.filter(({ dueAt }) => dueAt < period.to).length;
  const lines = [
    formatAttendance(attendance),
    ...results.filter(({ submittedAt }) => submittedAt >= period.from).map(formatResult),
    ...assignments
      .filter(({ dueAt }) => dueAt >= period.from)
      .map((assignment) => formatAssignment(assignment, timeZone)),
    ...unpaidInvoices.slice(0, overdueCount + 1).map((invoice) => formatInvoice(invoice, timeZone)),
    formatComingWeek(weekEvents),
  ];
  return [child.name, ...lines.map((line) => `- ${line}`)].join('\n');
}
