import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

export const VIDEO_ASPECT_RATIO = 16 / 9;

export default StyleSheet.create({
  surface: { backgroundColor: colors.stage },
  pageSurface: { backgroundColor: colors.page },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  badgeOverlay: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
  actionsOverlay: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  overlayButton: { backgroundColor: colors.backdrop },
  // A web view with no size does not load on Android.
  invisibleFrame: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
