import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  rows: { gap: spacing.sm },
  detailRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  // With large text, the amount moves to its own line instead of overflowing the card.
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
  amountLabel: { flexGrow: 1, flexBasis: '45%' },
  detailValue: { flex: 1, minWidth: 0, textAlign: 'right' },
  divider: { height: 1, backgroundColor: colors.border },
  receiptSummary: { alignItems: 'center', gap: 2 },
  receiptIcon: {
    marginBottom: spacing.xs,
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.boardLight,
  },
  receiptButton: { flexGrow: 1, flexBasis: 130 },
  rowFooter: { marginTop: 2, flexWrap: 'wrap' },
});
