export const ATTENDANCE_MARKS = {
  present: { label: 'Present', tone: 'success', icon: 'checkmark' },
  watched: { label: 'Watched later', tone: 'warning', icon: 'play' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close' },
  unmarked: { label: 'Not marked', tone: 'neutral', icon: 'remove' },
};

export function getAttendanceMark({ isPresent, isWatchedLater }) {
  if (isPresent === null) return ATTENDANCE_MARKS.unmarked;
  if (isPresent) return ATTENDANCE_MARKS.present;
  return isWatchedLater ? ATTENDANCE_MARKS.watched : ATTENDANCE_MARKS.absent;
}
