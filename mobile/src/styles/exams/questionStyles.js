import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export const optionColors = {
  plain: {
    surface: { backgroundColor: colors.white, borderColor: colors.border },
    letterBackground: colors.page,
    letterColor: colors.ink,
  },
  chosen: {
    surface: { backgroundColor: colors.selected, borderColor: colors.boardLight },
    letterBackground: colors.boardLight,
    letterColor: colors.white,
  },
  wrong: {
    surface: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
    letterBackground: colors.danger,
    letterColor: colors.white,
  },
};

export default StyleSheet.create({
  questionText: { fontSize: 17, lineHeight: 27 },
  image: { width: '100%', height: 190, borderRadius: radii.sm, backgroundColor: colors.white },
  options: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  letter: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  optionText: { fontSize: 16, lineHeight: 24 },
  optionCount: { minWidth: 84, textAlign: 'right' },
  explanation: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.gold,
  },
  listedQuestion: { gap: spacing.sm, marginBottom: spacing.lg },
});
