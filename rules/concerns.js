import { formatCount } from './text.js';

// Attendance and scores are whole percentages, and drops are percentage points.
const LOW_ATTENDANCE = 40;
const MIN_ATTENDANCE_DROP = 30;
const MIN_SCORE_DROP = 15;
const SEVERITY_PER_MISSING_ITEM = 10;

function getAttendanceSeverity({ recentAttendance, earlierAttendance }) {
  if (recentAttendance === null) return 0;
  if (recentAttendance <= LOW_ATTENDANCE) return 100 - recentAttendance;
  const drop = (earlierAttendance ?? 0) - recentAttendance;
  return drop >= MIN_ATTENDANCE_DROP ? drop : 0;
}

function getScoreSeverity({ recentScore, earlierScore }) {
  if (recentScore === null) return 0;
  const drop = earlierScore - recentScore;
  return drop >= MIN_SCORE_DROP ? drop : 0;
}

/**
 * Returns a student's `figures` with a `severity`, which is 0 when nothing needs attention.
 * Attendance and scores are set to null unless they add to the severity.
 */
export function assessStudent(figures) {
  const attendanceSeverity = getAttendanceSeverity(figures);
  const scoreSeverity = getScoreSeverity(figures);
  const missingCount = figures.missingAssignmentCount + figures.missedTestCount;
  return {
    ...figures,
    ...(attendanceSeverity === 0 && { recentAttendance: null, earlierAttendance: null }),
    ...(scoreSeverity === 0 && { recentScore: null, earlierScore: null }),
    severity: attendanceSeverity + scoreSeverity + missingCount * SEVERITY_PER_MISSING_ITEM,
  };
}

function describeAttendance({ recentAttendance, earlierAttendance }) {
  return earlierAttendance > recentAttendance
    ? `Attendance fell from ${earlierAttendance}% to ${recentAttendance}%`
    : `Attendance is ${recentAttendance}%`;
}

/** The user-facing reasons for a result of assessStudent. */
export function listConcernReasons(concern) {
  const { recentScore, earlierScore, missingAssignmentCount, missedTestCount } = concern;
  return [
    concern.recentAttendance !== null && describeAttendance(concern),
    recentScore !== null && `Scores fell from ${earlierScore}% to ${recentScore}%`,
    missingAssignmentCount > 0 && `${formatCount(missingAssignmentCount, 'assignment')} missing`,
    missedTestCount > 0 && `${formatCount(missedTestCount, 'test')} missed`,
  ].filter(Boolean);
}
