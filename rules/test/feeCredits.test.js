import fc from 'fast-check';
import { allocateCredits } from '../feeCredits.js';

const sumField = (items, fieldName) => items.reduce((sum, item) => sum + item[fieldName], 0);
const buildCharge = (baseMinor, month = null) => ({ baseMinor, month });
const listCredits = (invoices, instalments) =>
  allocateCredits(invoices, instalments).map(({ creditMinor }) => creditMinor);

test('between two fixed fees, the credit is the smaller total', () => {
  const charges = fc.array(fc.integer({ min: 1, max: 1e7 }).map((minor) => buildCharge(minor)));
  fc.assert(
    fc.property(charges, charges, (invoices, instalments) => {
      expect(sumField(allocateCredits(invoices, instalments), 'creditMinor')).toBe(
        Math.min(sumField(invoices, 'baseMinor'), sumField(instalments, 'baseMinor')),
      );
    }),
  );
});

test('between two monthly fees, only the same month counts', () => {
  const invoices = [buildCharge(500), buildCharge(100, '2030-01'), buildCharge(100, '2030-02')];
  const instalments = [buildCharge(120, '2030-02'), buildCharge(120, '2030-03')];
  expect(listCredits(invoices, instalments)).toEqual([100, 0]);
});

test('billed months count against a fixed fee', () => {
  const invoices = [buildCharge(100, '2030-01'), buildCharge(100, '2030-02')];
  expect(listCredits(invoices, [buildCharge(150), buildCharge(150)])).toEqual([150, 50]);
});

test('a fixed fee counts against the coming months', () => {
  const instalments = [buildCharge(100, '2030-01'), buildCharge(100, '2030-02')];
  expect(listCredits([buildCharge(150)], instalments)).toEqual([100, 50]);
});
