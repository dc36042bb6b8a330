import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

const THUMB_SIZE = 16;

export default StyleSheet.create({
  player: { backgroundColor: colors.stage },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.board,
  },
  inlineControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: 0 },
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  time: { fontVariant: ['tabular-nums'] },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  textButton: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  playButton: { margin: spacing.xs, backgroundColor: colors.gold },
  seekBar: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', cursor: 'pointer' },
  seekTrack: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderOnDark,
    pointerEvents: 'none',
  },
  seekFill: { height: 4, borderRadius: radii.pill, backgroundColor: colors.gold },
  seekThumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
  details: { padding: spacing.lg, gap: spacing.md },
});
