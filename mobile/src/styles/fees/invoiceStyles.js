import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  rows: { gap: spacing.sm },
  // A value that does not fit beside its label moves to its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
  amountLabel: { flexGrow: 1, flexBasis: '45%' },
  detailLabel: { flexGrow: 1 },
  detailValue: { maxWidth: '100%', textAlign: 'right' },
  divider: { height: 1, backgroundColor: colors.border },
  receiptSummary: { alignItems: 'center', gap: 2 },
  receiptIcon: {
    marginBottom: spacing.xs,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.boardLight,
  },
  receiptButton: { flexGrow: 1, flexBasis: 130 },
  rowFooter: { marginTop: 2 },
});
