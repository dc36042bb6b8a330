import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  footer: { backgroundColor: colors.white, borderTopWidth: 1, borderTopColor: colors.creamBorder },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  roundedHeader: { borderBottomLeftRadius: radii.header, borderBottomRightRadius: radii.header },
  headerBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  largeHeaderBar: { paddingTop: spacing.lg },
  backButton: { marginLeft: -spacing.md },
  largeTitle: { fontSize: 23, lineHeight: 32 },
  headerContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  offlineBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 6,
    backgroundColor: colors.warningSurface,
  },
  state: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, paddingVertical: 40 },
  stateIcon: {
    width: 64,
    height: 64,
    borderRadius: radii.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
    marginBottom: spacing.xs,
  },
  stateMessage: { maxWidth: 340, marginBottom: spacing.sm },
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.board,
  },
});
