import { formatClockDuration, formatOrdinal, getGivenName } from '../text.js';

test.each([
  [1, '1st'],
  [2, '2nd'],
  [11, '11th'],
  [23, '23rd'],
  [112, '112th'],
])('formatOrdinal(%i) is %s', (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [300, '5:00'],
  [3729, '1:02:09'],
])('formatClockDuration(%i) is %s', (seconds, expected) => {
  expect(formatClockDuration(seconds)).toBe(expected);
});

test.each([
  ['Asha Verma', 'Asha'],
  ['Drishti Rao', 'Drishti'],
  ['Dr. Meera Iyer', 'Dr. Meera'],
  ['Mr Sharma', 'Mr Sharma'],
  ['K S Ramesh Babu', 'K S Ramesh'],
  ['श्रीमती सुनीता वर्मा', 'श्रीमती सुनीता'],
  ['A. K.', 'A. K.'],
])('getGivenName(%s) is %s', (fullName, expected) => {
  expect(getGivenName(fullName)).toBe(expected);
});
