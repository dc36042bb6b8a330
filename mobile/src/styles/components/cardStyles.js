import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  card: { borderRadius: radii.lg, padding: spacing.lg, gap: spacing.md, ...cardShadow },
  white: { backgroundColor: colors.white },
  cream: { backgroundColor: colors.cream, borderWidth: 1, borderColor: colors.creamBorder },
  section: { gap: spacing.sm, marginTop: spacing.xs },
  // The touch target overlaps the margins, so that a heading is spaced alike with or without it.
  sectionAction: { marginVertical: -spacing.sm, marginLeft: -spacing.md, marginRight: -spacing.sm },
  statRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statTile: {
    flexGrow: 1,
    flexBasis: 96,
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  contentSizedStatTile: { flexBasis: 'auto', minWidth: '40%', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    borderRadius: radii.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    borderRadius: radii.sm,
    padding: spacing.md,
  },
  // The action moves to its own line when it would leave the message less than this width.
  noticeMessage: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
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
