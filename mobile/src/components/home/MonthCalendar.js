import { Calendar } from 'react-native-calendars';
import { useBusyDates } from '../../api/home';
import styles, { calendarTheme } from '../../styles/home/calendarStyles';
import Card from '../Card';
import DayButton from './DayButton';
import MonthHeader from './MonthHeader';

export default function MonthCalendar({ selectedDate, onSelectDate }) {
  const busyDates = useBusyDates(selectedDate);
  const markedDates = Object.fromEntries(busyDates.map((date) => [date, { marked: true }]));
  markedDates[selectedDate] = { ...markedDates[selectedDate], selected: true };

  return (
    <Card style={styles.monthCard}>
      <Calendar
        current={selectedDate}
        firstDay={1}
        hideExtraDays
        theme={calendarTheme}
        markedDates={markedDates}
        customHeader={MonthHeader}
        dayComponent={MonthDay}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        onMonthChange={({ dateString }) => onSelectDate(dateString)}
      />
    </Card>
  );
}

function MonthDay({ date, marking, onPress }) {
  return (
    <DayButton
      date={date.dateString}
      isSelected={marking?.selected}
      isBusy={marking?.marked}
      onPress={() => onPress(date)}
    />
  );
}
