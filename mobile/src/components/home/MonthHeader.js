import { WEEKDAY_LABELS } from '@frontbench/rules/dates';
import { View } from 'react-native';
import styles, { MAX_CALENDAR_FONT_SCALE } from '../../styles/home/calendarStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** Replaces the calendar's own header, whose arrows have no accessible labels. */
export default function MonthHeader({ month, addMonth }) {
  return (
    <>
      <View style={layout.row}>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => addMonth(-1)} />
        <AppText
          variant="heading"
          isCentered
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={layout.fill}
        >
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.weekStrip}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={layout.fill}
          >
            {label}
          </AppText>
        ))}
      </View>
    </>
  );
}
