import fc from 'fast-check';
import { findFormulae, splitFormulae } from '../formulae.js';

test.each([
  ['Find $x^2$.', ['x^2']],
  ['$a$ and $b$', ['a', 'b']],
  ['$5x$', ['5x']],
  ['$ x^2 $', ['x^2']],
  ['$$\\frac{a}{b}$$', ['\\frac{a}{b}']],
  ['A pen costs $5. Find $x$.', ['x']],
])('finds the formulae in %s', (text, expectedTex) => {
  expect(findFormulae(text).map(({ tex }) => tex)).toEqual(expectedTex);
});

test.each(['$5', '$5 and $10', '$5-$10', '$5,$10 or $15', '5 $ and 10 $', '5$ or 10$', '$$'])(
  'keeps the prices in %s as text',
  (text) => {
    expect(splitFormulae(text)).toEqual([{ text }]);
  },
);

test('reads an escaped dollar sign as text', () => {
  expect(splitFormulae('\\$x\\$')).toEqual([{ text: '$x$' }]);
});

test('loses no character of a text without escapes', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'$$ x5^\n') }), (text) => {
      const pieces = splitFormulae(text).map((segment) => segment.source ?? segment.text);
      expect(pieces.join('')).toBe(text);
    }),
  );
});
