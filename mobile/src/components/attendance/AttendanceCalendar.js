import { formatLongDate } from '@frontbench/rules/dates';
import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useDateFormat } from '../../hooks/useDateFormat';
import styles from '../../styles/classroom/attendanceStyles';
import calendarStyles, { calendarTheme } from '../../styles/home/calendarStyles';
import { colors, tones } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import MonthHeader from '../home/MonthHeader';
import Icon from '../Icon';
import { ATTENDANCE_MARKS, getAttendanceMark } from './attendanceMarks';

// A day with several classes shows the mark that needs the most attention.
const MARK_PRIORITY = [ATTENDANCE_MARKS.absent, ATTENDANCE_MARKS.watched, ATTENDANCE_MARKS.present];

function AttendanceDay({ date, marking }) {
  const tone = tones[marking?.tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDate(date.timestamp, 'UTC')}: ${marking?.label ?? 'no class'}`}
      style={[styles.day, tone && { backgroundColor: tone.background }]}
    >
      <AppText
        variant={tone ? 'strong' : 'body'}
        color={tone?.foreground ?? colors.inkMuted}
        allowFontScaling={false}
      >
        {date.day}
      </AppText>
      {tone && <Icon name={marking.icon} size={12} color={tone.foreground} />}
    </View>
  );
}

export default function AttendanceCalendar({ month, entries, onMonthChange }) {
  const { toLocalDate } = useDateFormat();
  const markedDates = mapValues(
    groupBy(entries, ({ startAt }) => toLocalDate(startAt)),
    (dayEntries) => MARK_PRIORITY.find((mark) => dayEntries.map(getAttendanceMark).includes(mark)),
  );
  return (
    <Card style={calendarStyles.monthCard}>
      <Calendar
        current={`${month}-01`}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme}
        markedDates={markedDates}
        customHeader={MonthHeader}
        dayComponent={AttendanceDay}
        onMonthChange={({ dateString }) => onMonthChange(dateString.slice(0, 7))}
      />
    </Card>
  );
}
