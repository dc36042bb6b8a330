import fc from 'fast-check';
import { addMonths } from '../dates.js';
import { buildPlanSchedule } from '../feePlans.js';
import { calculateInstalmentPrice, calculatePrice, splitPrice } from '../invoices.js';
import { applyRate, FULL_RATE_BP, MAX_AMOUNT_MINOR } from '../money.js';
import { renderReceiptHtml } from '../receipts.js';

const anyFee = fc.record({
  baseMinor: fc.integer({ min: 36, max: MAX_AMOUNT_MINOR }),
  discountRateBp: fc.nat(FULL_RATE_BP),
  taxRateBp: fc.nat(FULL_RATE_BP),
});

function calculateFeePrice(fee) {
  return calculatePrice({ ...fee, discountMinor: applyRate(fee.baseMinor, fee.discountRateBp) });
}

function expectPartsOf(total, parts) {
  for (const [key, expected] of Object.entries(total)) {
    const values = parts.map((part) => part[key]);
    expect(values.reduce((sum, value) => sum + value)).toBe(expected);
    expect(Math.min(...values)).toBeGreaterThanOrEqual(0);
  }
}

test('instalments add up to the fee, its discount and its tax', () => {
  const anyCount = fc.integer({ min: 2, max: 36 });
  fc.assert(
    fc.property(anyFee, anyCount, fc.constantFrom('JPY', 'INR', 'KWD'), (fee, count, currency) => {
      const dueDates = Array(count).fill('2027-01-15');
      const plan = { name: 'Physics', kind: 'instalments', amountMinor: fee.baseMinor, dueDates };

      const prices = buildPlanSchedule(plan, currency).map((instalment) =>
        calculateInstalmentPrice({ ...instalment, taxRateBp: fee.taxRateBp }, fee.discountRateBp),
      );

      expectPartsOf(calculateFeePrice(fee), prices);
    }),
  );
});

test('the two parts of a split add up to the invoice', () => {
  fc.assert(
    fc.property(anyFee, fc.maxSafeNat(), (fee, seed) => {
      const price = calculateFeePrice(fee);
      fc.pre(price.amountMinor > 1);

      expectPartsOf(price, splitPrice(price, 1 + (seed % (price.amountMinor - 1))));
    }),
  );
});

test('a fee due on the 31st falls on the last day of a shorter month', () => {
  const dueDates = [1, 2, 13].map((monthCount) => addMonths('2027-01-31', monthCount));

  expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2028-02-29']);
});

test('typed text stays text in a printed receipt', () => {
  const markup = '<img src=x>';
  const html = renderReceiptHtml({
    ...calculatePrice({ baseMinor: 500, discountMinor: 100, taxRateBp: 0 }),
    institute: { name: markup, address: markup, taxNumber: markup, timeZone: 'UTC' },
    number: 1,
    studentName: markup,
    description: markup,
    discountLabel: markup,
    reference: markup,
    method: 'cash',
    currency: 'INR',
    paidAt: '2027-01-07T12:00:00Z',
  });

  expect(html).not.toContain('<img');
});
