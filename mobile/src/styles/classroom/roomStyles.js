import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  stacked: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: '30%', minWidth: 348, maxWidth: 420 },
  hidden: { display: 'none' },
  indicators: { alignItems: 'center', paddingHorizontal: spacing.sm },
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  recordingIndicator: {
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.board,
  },
  control: {
    flex: 1,
    maxWidth: 92,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  selectedControl: { backgroundColor: colors.gold },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  activity: { flexGrow: 0, maxHeight: '60%', borderBottomWidth: 1, borderColor: colors.border },
  activityContent: { padding: spacing.md, gap: spacing.md },
  handRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  handDetails: { flex: 1, marginRight: spacing.sm },
  messages: { padding: spacing.md, gap: spacing.sm },
  messageRow: { flexDirection: 'row', alignItems: 'center' },
  ownMessageRow: { flexDirection: 'row-reverse' },
  composer: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderTopColor: colors.creamBorder,
  },
});
