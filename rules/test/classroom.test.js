import fc from 'fast-check';
import { addMonths } from '../attendance.js';
import { getResumeSeconds } from '../recordings.js';

test('addMonths crosses the end of a year', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
});

test('subtracting months undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -240, max: 240 }), (monthCount) => {
      expect(addMonths(addMonths('2027-01', monthCount), -monthCount)).toBe('2027-01');
    }),
  );
});

test.each([
  [300, 300],
  [599, 0],
  [900, 0],
])('a ten-minute recording left at %i s resumes at %i s', (savedSeconds, expectedSeconds) => {
  expect(getResumeSeconds(savedSeconds, 600)).toBe(expectedSeconds);
});
