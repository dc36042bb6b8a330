import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { useStudentAttendance } from '../../api/attendance';
import AttendanceCalendar from '../../components/attendance/AttendanceCalendar';
import { getAttendanceMark } from '../../components/attendance/attendanceMarks';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import { hasUsableData } from '../../components/QueryState';
import Screen from '../../components/Screen';
import StatTiles from '../../components/StatTiles';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';

function listStats({ presentCount, sessionCount, watchedCount } = {}) {
  const stats = [
    { label: 'Attendance', value: `${Math.round((100 * presentCount) / sessionCount)}%` },
    { label: 'Missed', value: `${sessionCount - presentCount} of ${sessionCount}` },
    { label: 'Caught up', value: String(watchedCount) },
  ];
  return sessionCount ? stats : stats.map(({ label }) => ({ label, value: '–' }));
}

export default function AttendanceScreen({ route, navigation }) {
  const user = useUser();
  const { toLocalDate, formatDayAndTime } = useDateFormat();
  const [month, setMonth] = useState(() => toLocalDate(new Date()).slice(0, 7));
  const attendanceQuery = useStudentAttendance(route.params.studentId, month);
  const attendance = hasUsableData(attendanceQuery) ? attendanceQuery.data : undefined;

  function renderEntry(entry) {
    const openSession = () => navigation.navigate('SessionDetail', { sessionId: entry.sessionId });
    const canCatchUp = !entry.isPresent && !entry.isWatchedLater && entry.hasRecording;
    return (
      <ListRow
        title={entry.title}
        subtitle={joinDetails(
          formatDayAndTime(entry.startAt),
          canCatchUp && 'Recording available',
          entry.courseTitle,
        )}
        trailing={<Badge {...getAttendanceMark(entry)} />}
        onPress={user.role === 'parent' ? undefined : openSession}
      />
    );
  }

  return (
    <Screen
      title="Attendance"
      subtitle={user.role !== 'student' && attendance?.studentName}
      isScrollable={false}
    >
      <PagedList
        query={attendanceQuery}
        getItemKey={(entry) => entry.sessionId}
        renderItem={renderEntry}
        header={
          <>
            <StatTiles tone="cream" stats={listStats(attendance)} />
            <AttendanceCalendar
              month={month}
              entries={attendance?.items ?? []}
              onMonthChange={setMonth}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title="No attendance this month"
            message="Each class appears here once it has been held. Use the arrows for another month."
          />
        }
      />
    </Screen>
  );
}
