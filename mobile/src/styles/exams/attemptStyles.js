import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

/** Limits the controls around a question, which would otherwise leave it little of the screen. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export default StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  timerText: { fontVariant: ['tabular-nums'] },
  progress: { height: 4, borderRadius: 0 },
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  questionActions: { marginHorizontal: -spacing.md, marginTop: -spacing.xs },
  stepButton: { flexGrow: 1, minWidth: '38%' },
  saveState: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cell: {
    width: MIN_TOUCH_SIZE + 8,
    height: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  answeredCell: { borderColor: colors.boardLight, backgroundColor: colors.boardLight },
  legendCell: { width: 14, height: 14, borderRadius: 4 },
  legend: { columnGap: spacing.lg },
  reviewMark: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
