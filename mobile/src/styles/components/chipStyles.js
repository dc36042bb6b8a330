import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  light: { maxWidth: '100%', backgroundColor: colors.white, borderColor: colors.border },
  lightSelected: { backgroundColor: colors.selected, borderColor: colors.boardLight },
  dark: { maxWidth: 260, borderColor: colors.borderOnDark },
  darkSelected: { backgroundColor: colors.gold, borderColor: colors.gold },
  // Bleeds to the screen's edges, so that a clipped chip shows that the row scrolls.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
});
