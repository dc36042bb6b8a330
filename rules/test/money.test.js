import fc from 'fast-check';
import {
  applyRate,
  divideAmount,
  formatMoney,
  formatPlainAmount,
  MAX_AMOUNT_MINOR,
  parseMoney,
  parseRate,
} from '../money.js';

const anyAmount = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
const anyCurrency = fc.constantFrom('INR', 'USD', 'JPY', 'KWD', 'NPR', 'IQD', 'CAD');

test.each([
  [11_850_050, 'INR', '₹1,18,500.50'],
  [18_500, 'JPY', '¥18,500'],
  [18_505, 'KWD', 'KWD\u00a018.505'],
])('formatMoney(%d, %s) is %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test.each([
  ['18,500', 'INR', 1_850_000],
  ['1,18,500.50', 'INR', 11_850_050],
  ['118,500.5', 'INR', 11_850_050],
  ['₹ 500', 'INR', 50_000],
  [' Rs. 500/- ', 'INR', 50_000],
  ['500 inr', 'INR', 50_000],
  ['19.99', 'USD', 1999],
  ['18,500', 'JPY', 18_500],
  ['18.505', 'KWD', 18_505],
  ['500', 'MGA', 500],
  ['500', 'ISK', 50_000],
])('parseMoney reads %j in %s as %d', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

test.each([
  ['18.500', 'INR'],
  ['18,50', 'INR'],
  ['1.500,00', 'INR'],
  ['0,500', 'INR'],
  ['18 500', 'INR'],
  ['$500', 'INR'],
  ['-500', 'INR'],
  ['5e3', 'INR'],
  ['₹', 'INR'],
  ['9'.repeat(20), 'INR'],
  ['500.5', 'JPY'],
  ['18,500', 'KWD'],
])('parseMoney refuses %j in %s', (text, currency) => {
  expect(parseMoney(text, currency)).toBeNull();
});

test.each([formatMoney, formatPlainAmount])('parseMoney inverts %p', (format) => {
  fc.assert(
    fc.property(anyAmount, anyCurrency, (amountMinor, currency) => {
      expect(parseMoney(format(amountMinor, currency), currency)).toBe(amountMinor);
    }),
  );
});

test('parseRate reads a percentage into basis points', () => {
  expect(['18', '12.5%', '0.125'].map(parseRate)).toEqual([1800, 1250, null]);
});

test('applyRate rounds half up', () => {
  expect([24, 25].map((amountMinor) => applyRate(amountMinor, 1800))).toEqual([4, 5]);
});

test('divideAmount keeps later parts in whole major units', () => {
  expect(divideAmount(1_000_000, 3, 'INR')).toEqual([333_400, 333_300, 333_300]);
});
