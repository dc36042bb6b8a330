import { addDays, getWeekStart, WEEKDAY_LABELS } from '@frontbench/rules/dates';
import { View } from 'react-native';
import styles from '../../styles/home/calendarStyles';
import DayButton from './DayButton';

export default function WeekStrip({ today, busyDates, onSelectDate }) {
  return (
    <View style={styles.weekStrip}>
      {WEEKDAY_LABELS.map((weekdayLabel, index) => {
        const date = addDays(getWeekStart(today), index);
        return (
          <DayButton
            key={date}
            date={date}
            weekdayLabel={weekdayLabel}
            isSelected={date === today}
            isBusy={busyDates.includes(date)}
            onPress={onSelectDate}
          />
        );
      })}
    </View>
  );
}
