import { SECOND_MS } from '../dates.js';
import { addPlayedRange, getResumeSeconds } from '../recordings.js';

function buildReading(clockSeconds, seconds, isAdvancing = true) {
  return { timeMs: clockSeconds * SECOND_MS, seconds, isAdvancing };
}

test('playback at double speed extends the last range', () => {
  const ranges = [{ startSeconds: 0, endSeconds: 10 }];
  expect(addPlayedRange(ranges, buildReading(0, 10), buildReading(60, 130))).toEqual([
    { startSeconds: 0, endSeconds: 130 },
  ]);
});

test('playback after a seek starts a new range', () => {
  const ranges = [{ startSeconds: 0, endSeconds: 10 }];
  expect(addPlayedRange(ranges, buildReading(0, 50), buildReading(1, 51))).toEqual([
    ...ranges,
    { startSeconds: 50, endSeconds: 51 },
  ]);
});

test.each([
  ['a skip of ten seconds', buildReading(0, 0), buildReading(1, 10)],
  ['a seek backwards', buildReading(0, 60), buildReading(1, 0)],
  ['a seek after a long pause', buildReading(0, 0, false), buildReading(600, 300)],
])('%s is not playback', (description, previous, current) => {
  expect(addPlayedRange([], previous, current)).toEqual([]);
});

test.each([
  [300, 300],
  [599, 0],
  [900, 0],
])('a ten-minute recording left at %i s resumes at %i s', (savedSeconds, expectedSeconds) => {
  expect(getResumeSeconds(savedSeconds, 600)).toBe(expectedSeconds);
});
