import fc from 'fast-check';
import { parsePhoneNumber } from '../phone.js';

test.each([
  '9876543210',
  ' 98765 43210 ',
  '098765-43210',
  '+91 98765 43210',
  '(+91) 98765 43210',
  '0091 98765 43210',
  '919876543210',
  '\u202A+91 98765 43210\u202C',
  '९८७६५ ४३२१०',
])('converts %j to E.164', (text) => {
  expect(parsePhoneNumber(text, 'IN')).toBe('+919876543210');
});

test('keeps a foreign country code', () => {
  expect(parsePhoneNumber('+971 50 123 4567', 'IN')).toBe('+971501234567');
});

test.each(['', '12345', 'call 9876543210', '9876543210 9876543211', '9876543210 ext. 4'])(
  'refuses %j',
  (text) => {
    expect(parsePhoneNumber(text, 'IN')).toBeNull();
  },
);

test('returns null or a number that parses to itself', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[+0]?\d{9,12}$/),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const phone = parsePhoneNumber(text, 'IN');
      return phone === null || parsePhoneNumber(phone, 'GB') === phone;
    }),
  );
});
