import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  dialog: { alignSelf: 'center' },
  // A ScrollView grows by default, which on phones would stretch the dialog to its maximum height.
  dialogScroller: { flexGrow: 0 },
  dialogSection: { paddingHorizontal: 20, gap: spacing.md },
  dialogContent: { paddingBottom: spacing.md },
  dialogActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingBottom: spacing.lg,
  },
  menuRows: { marginHorizontal: -14 },
  // A confirmation slides over the header, and must not take a tap meant for a button there.
  passiveToast: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: 420,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.creamBorder,
    backgroundColor: colors.cream,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
});
