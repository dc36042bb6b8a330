import { formatLongDate } from '@frontbench/rules/dates';
import { View } from 'react-native';
import styles, { MAX_CALENDAR_FONT_SCALE } from '../../styles/home/calendarStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** One YYYY-MM-DD `date`. With `weekdayLabel` it is drawn for the header's week strip. */
export default function DayButton({ date, weekdayLabel, isSelected, isBusy, onPress }) {
  const unselectedColor = weekdayLabel ? colors.goldOnDark : colors.ink;
  const color = isSelected ? colors.board : unselectedColor;
  return (
    <Touchable
      aria-label={`${formatLongDate(date, 'UTC')}, ${isBusy ? 'has events' : 'free'}`}
      style={[
        styles.day,
        weekdayLabel ? styles.weekDay : styles.monthDay,
        isSelected && styles.selectedDay,
      ]}
      onPress={() => onPress(date)}
    >
      {Boolean(weekdayLabel) && (
        <AppText
          variant="caption"
          color={isSelected ? colors.board : colors.inkOnDark}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {weekdayLabel}
        </AppText>
      )}
      <AppText
        variant={weekdayLabel ? 'heading' : 'body'}
        color={color}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </AppText>
      <View style={[styles.dot, isBusy && { backgroundColor: color }]} />
    </Touchable>
  );
}
