import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  rowContainer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  // Leaves room for an icon button, and moves a wider action to its own line.
  largeTextRow: { flexBasis: '75%' },
  trailing: { maxWidth: '45%' },
  trailingBelow: { alignItems: 'flex-start', marginTop: spacing.xs },
  rowAction: { maxWidth: '100%', paddingRight: spacing.sm },
  iconTile: {
    width: 40,
    height: 40,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  group: {
    backgroundColor: colors.white,
    borderRadius: radii.lg,
    overflow: 'hidden',
    ...cardShadow,
  },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
  groupedItem: { backgroundColor: colors.white, overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastItem: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  separateItem: { marginBottom: spacing.md },
  listContent: { padding: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
});
