import fc from 'fast-check';
import { assessStudent, listConcernReasons } from '../concerns.js';

const STEADY_FIGURES = {
  recentAttendance: 100,
  earlierAttendance: 100,
  recentScore: 70,
  earlierScore: 70,
  missingAssignmentCount: 0,
  missedTestCount: 0,
};

test.each([
  ['one absence', { recentAttendance: 80 }, []],
  ['two absences', { recentAttendance: 60 }, ['Attendance fell from 100% to 60%']],
  [
    'attendance that was always low',
    { recentAttendance: 20, earlierAttendance: 20 },
    ['Attendance is 20%'],
  ],
  ['no earlier classes', { recentAttendance: 60, earlierAttendance: null }, []],
  ['a score drop of 14 points', { recentScore: 56 }, []],
  ['a score drop of 15 points', { recentScore: 55 }, ['Scores fell from 70% to 55%']],
  ['a single test', { recentScore: null }, []],
  [
    'missing work',
    { missingAssignmentCount: 2, missedTestCount: 1 },
    ['2 assignments missing', '1 test missed'],
  ],
])('reasons for %s', (description, figures, expectedReasons) => {
  expect(listConcernReasons(assessStudent({ ...STEADY_FIGURES, ...figures }))).toEqual(
    expectedReasons,
  );
});

test('the severity is positive exactly when there is a reason', () => {
  const percentage = fc.option(fc.nat(100));
  const figures = fc.record({
    recentAttendance: percentage,
    earlierAttendance: percentage,
    recentScore: percentage,
    earlierScore: percentage,
    missingAssignmentCount: fc.nat(1),
    missedTestCount: fc.nat(1),
  });

  fc.assert(
    fc.property(figures.map(assessStudent), (concern) => {
      expect(concern.severity > 0).toBe(listConcernReasons(concern).length > 0);
    }),
  );
});
