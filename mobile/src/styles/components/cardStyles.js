import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  card: { borderRadius: radii.lg, padding: spacing.lg, gap: spacing.md, ...cardShadow },
  white: { backgroundColor: colors.white },
  cream: { backgroundColor: colors.cream, borderWidth: 1, borderColor: colors.creamBorder },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  // The touch target overlaps the margins, so that a heading is spaced alike with or without it.
  sectionAction: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statTile: {
    flexGrow: 1,
    flexBasis: 96,
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sm,
    padding: spacing.md,
  },
  progressTrack: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  progressFill: { height: '100%', borderRadius: radii.pill },
  imagePlaceholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
});
