import { formatDateTime } from './dates.js';
import { listPriceLines, PAYMENT_METHOD_LABELS } from './invoices.js';
import { formatMoney } from './money.js';
import { colors } from './palette.js';

const RECEIPT_STYLE = `
  @page { margin: 16mm }
  body { font: 15px/1.5 Roboto, system-ui, sans-serif; color: ${colors.ink}; max-width: 640px;
    margin: 0 auto; padding: 24px; overflow-wrap: anywhere }
  header { border-bottom: 3px solid ${colors.board}; padding-bottom: 16px }
  h1 { color: ${colors.board}; font-size: 24px; margin: 0 }
  h2 { font-size: 18px; margin: 20px 0 8px }
  p { color: ${colors.inkMuted}; margin: 0; white-space: pre-line }
  table { border-collapse: collapse; margin-bottom: 20px; width: 100% }
  th, td { padding: 5px 0; vertical-align: top }
  th { color: ${colors.inkMuted}; font-weight: 400; text-align: left; white-space: nowrap }
  td { padding-left: 16px; text-align: right }
  .lines tr { border-top: 1px solid ${colors.border} }
  .lines th, .lines td { color: inherit; padding-block: 10px }
  .lines th { white-space: normal }
  .lines td { white-space: nowrap }
  .lines tr:last-child > * { border-top: 2px solid; font-size: 18px; font-weight: 700 }`;

/** "000123" */
export function formatReceiptNumber(number) {
  return String(number).padStart(6, '0');
}

/** The `[{ label, value }]` rows that say who paid, when and how. */
export function listReceiptDetails(receipt) {
  return [
    { label: 'Student', value: receipt.studentName },
    { label: 'Paid on', value: formatDateTime(receipt.paidAt, receipt.institute.timeZone) },
    { label: 'Method', value: PAYMENT_METHOD_LABELS[receipt.method] },
    { label: 'Reference', value: receipt.reference },
  ].filter((detail) => detail.value);
}

/** The `[{ label, value }]` rows of the price of an invoice or a receipt, ending in its total. */
export function listPriceRows(record, totalLabel) {
  return [...listPriceLines(record), { label: totalLabel, amountMinor: record.amountMinor }].map(
    ({ label, amountMinor }) => ({ label, value: formatMoney(amountMinor, record.currency) }),
  );
}

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRows(rows) {
  return rows
    .map((row) => `<tr><th>${escapeHtml(row.label)}</th><td>${escapeHtml(row.value)}</td></tr>`)
    .join('');
}

/** A self-contained document that loads nothing, for printing and for the shared PDF. */
export function renderReceiptHtml(receipt) {
  const { name, address, taxNumber } = receipt.institute;
  const title = `Receipt ${formatReceiptNumber(receipt.number)}`;
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title><style>${RECEIPT_STYLE}</style></head><body>
    <header>
      <h1>${escapeHtml(name)}</h1><p>${escapeHtml(address)}</p>
      ${taxNumber ? `<p>Tax number ${escapeHtml(taxNumber)}</p>` : ''}
    </header>
    <h2>${title}</h2>
    <table>${renderRows(listReceiptDetails(receipt))}</table>
    <table class="lines">${renderRows(listPriceRows(receipt, 'Total paid'))}</table>
    <p>This receipt was issued electronically.</p></body></html>`;
}
