import { formatMoney } from '@frontbench/rules/money';
import { recordAuditEntry } from '../audit.js';

export function formatAmountOf({ amountMinor, currency }) {
  return formatMoney(amountMinor, currency);
}

/** `summary` omits typed descriptions and reasons, which could name a person. */
export function recordMoneyAudit(context, actor, subjectUserId, summary) {
  return recordAuditEntry(context, actor, { category: 'money', summary, subjectUserId });
}
