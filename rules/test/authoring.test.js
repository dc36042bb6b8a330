import { isPaperRearranged } from '../authoring.js';

const first = { text: 'Choose the vector.', options: ['Mass', 'Force', 'Time'] };
const second = { text: 'Choose the vector.', options: ['Speed', 'Velocity'] };
const third = { text: 'Choose the scalar.', options: ['Work', 'Torque'] };
const paper = [first, second, third];

test.each([
  ['an added question', [...paper, third]],
  ['a removed question', [first, second]],
  ['swapped questions', [first, third, second]],
  ['swapped questions that share their text', [second, first, third]],
  ['swapped options', [first, second, { ...third, options: ['Torque', 'Work'] }]],
  ['a removed option', [{ ...first, options: ['Mass', 'Force'] }, second, third]],
])('treats %s as a rearrangement', (_description, questions) => {
  expect(isPaperRearranged(paper, questions)).toBe(true);
});

test.each([
  ['a reworded option', { options: ['Energy', 'Torque'] }],
  ['a text corrected to match another question', { text: first.text }],
])('allows %s', (_description, changes) => {
  expect(isPaperRearranged(paper, [first, second, { ...third, ...changes }])).toBe(false);
});
