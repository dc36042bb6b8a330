import { formatDate, formatTime } from '@frontbench/rules/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import Button from '../components/Button';
import { layout } from '../styles/layout';
import { colors } from '../styles/theme';

/** Edits the Date `value` as wall-clock time in `timeZone`. `mode` is "date" or "datetime". */
export default function DateTimeInput({ label, value, mode, timeZone, onChange }) {
  const pickerProps = {
    value,
    timeZoneName: timeZone,
    onValueChange: (_event, date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={layout.row}>
        <DateTimePicker
          {...pickerProps}
          mode={mode}
          display="compact"
          themeVariant="light"
          accentColor={colors.boardLight}
          accessibilityLabel={label}
        />
      </View>
    );
  }

  // Android has separate dialogs for the date and the time.
  const dateText = formatDate(value, timeZone);
  const timeText = formatTime(value, timeZone);
  return (
    <View style={layout.wrappingRow}>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={dateText}
        accessibilityLabel={`${label}, date: ${dateText}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      />
      {mode === 'datetime' && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={timeText}
          accessibilityLabel={`${label}, time: ${timeText}`}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'time' })}
        />
      )}
    </View>
  );
}
