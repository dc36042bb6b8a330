import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

export const VIDEO_ASPECT_RATIO = 16 / 9;

export default StyleSheet.create({
  surface: { backgroundColor: colors.stage },
  pageSurface: { backgroundColor: colors.page },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // In the bottom right corner, which writing on the board reaches last.
  actionsOverlay: {
    position: 'absolute',
    right: 0,
    margin: spacing.xs,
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
