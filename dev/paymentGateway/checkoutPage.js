import { formatMoney } from '@frontbench/rules/money';
import { colors } from '@frontbench/rules/palette';
import { escape } from 'es-toolkit/string';
import { TEST_INSTRUMENTS } from './testInstruments.js';

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; font: 15px/1.45 Roboto, 'Noto Sans', system-ui, sans-serif;
    color: ${colors.ink}; background: ${colors.page} }
  header { padding: 10px 16px; text-align: center; font-size: 13px; font-weight: 700;
    color: ${colors.warning}; background: ${colors.warningSurface} }
  main { display: grid; gap: 12px; max-width: 420px; margin: auto; padding: 16px }
  section, form { display: grid; gap: 12px }
  section { padding: 16px; border-radius: 12px; background: ${colors.white};
    border: 1px solid ${colors.border} }
  h1 { margin: 0; font-size: 28px } h2 { margin: 0; font-size: 15px }
  p { margin: 0; color: ${colors.inkMuted} } [role='alert'] { color: ${colors.danger} }
  nav, .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px }
  label { display: grid; gap: 4px; font-size: 13px; font-weight: 700 }
  a, input, button { width: 100%; min-height: 46px; padding: 11px 12px; border-radius: 8px;
    font: inherit; font-size: 16px; color: inherit; border: 1px solid ${colors.inputBorder} }
  input { font-weight: 400 }
  a, button { font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
  a[aria-current='true'] { border-color: ${colors.ink}; background: ${colors.border} }
  button { border: 0; color: ${colors.white}; background: ${colors.ink} }
  button.secondary { color: ${colors.ink}; background: none }
  dl { display: grid; grid-template-columns: auto auto; gap: 6px; margin: 0; font-size: 13px }
  dt { user-select: all; font-variant-numeric: tabular-nums }
  dd { margin: 0; text-align: right; color: ${colors.inkMuted} }`;

const METHODS = {
  card: {
    label: 'Card',
    testTitle: 'Test cards, with any expiry and CVC',
    fields: `
      <label>Card number <input name="cardNumber" inputmode="numeric" autocomplete="off" required></label>
      <div class="pair">
        <label>Expiry <input placeholder="MM/YY" inputmode="numeric" autocomplete="off"></label>
        <label>CVC <input inputmode="numeric" maxlength="4" autocomplete="off"></label>
      </div>`,
  },
  upi: {
    label: 'UPI',
    testTitle: 'Test UPI IDs',
    fields:
      '<label>UPI ID <input name="upiId" inputmode="email" autocapitalize="off" required></label>',
  },
};

function renderPage(content) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,"><title>Test payment gateway</title><style>${STYLE}</style>
    <header>Test gateway: no real money moves</header><main>${content}</main></html>`;
}

function renderMethodLinks(currentMethod) {
  const renderLink = ([method, { label }]) =>
    `<a href="?method=${method}" aria-current="${method === currentMethod}">${label}</a>`;
  return Object.entries(METHODS).map(renderLink).join('');
}

function renderTestInstruments(method) {
  const renderInstrument = ([value, { label }]) =>
    `<dt>${value.replace(/\d{4}(?=\d)/g, '$& ')}</dt><dd>${label}</dd>`;
  return [...TEST_INSTRUMENTS[method]].map(renderInstrument).join('');
}

export function renderCheckoutPage(payment, method, error) {
  const amount = formatMoney(payment.amount, payment.currency);
  const { link } = payment.payment_link;
  return renderPage(`
    <div><p>${escape(payment.description ?? '')}</p><h1>${amount}</h1></div>
    <section>
      <nav aria-label="Payment method">${renderMethodLinks(method)}</nav>
      <form method="post" action="${link}">
        ${METHODS[method].fields}
        ${error ? `<p role="alert">${error}</p>` : ''}
        <button>Pay ${amount}</button>
        <button class="secondary" formaction="${link}/cancel" formnovalidate>Cancel payment</button>
      </form>
    </section>
    <section><h2>${METHODS[method].testTitle}</h2><dl>${renderTestInstruments(method)}</dl></section>`);
}

/** As in Hyperswitch, a finished link does not redirect. `payment` is undefined for an unknown id. */
export function renderClosedPage(payment) {
  return renderPage(`
    <section>
      <h1>This page has closed</h1>
      <p>The payment is finished or its link has expired. The app shows its result.</p>
      ${payment ? `<a href="${escape(payment.return_url)}">Back to the app</a>` : ''}
    </section>`);
}
