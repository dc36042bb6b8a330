import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  rowContainer: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  rowAction: { paddingRight: spacing.sm },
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
