import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

// Seven days must fit one row at any text size.
export const MAX_CALENDAR_FONT_SCALE = 1.4;

export const calendarTheme = {
  weekVerticalMargin: 0,
};

export default StyleSheet.create({
  weekStrip: { flexDirection: 'row' },
  weekDay: { flex: 1, paddingVertical: 6 },
  monthDay: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  selectedDay: { backgroundColor: colors.gold },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  monthCard: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
