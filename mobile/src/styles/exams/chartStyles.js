import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export const HISTOGRAM_HEIGHT = 96;

export default StyleSheet.create({
  legendLine: { width: 12, height: 3, borderRadius: radii.pill },
  barLabel: { minWidth: 72, maxWidth: '40%' },
  barValue: { minWidth: 44, textAlign: 'right' },
  bar: { flex: 1, height: 10 },
  rowBar: { marginTop: spacing.xs },
  histogram: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
  },
  histogramBar: {
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.boardLight,
  },
  rankTile: {
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ownRow: { backgroundColor: colors.cream },
});
