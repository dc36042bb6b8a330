import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

/** Widens with the system's text size, so that marks such as 17.25 are not cut off. */
export function getMarksFieldStyle(fontScale) {
  return { width: 74 + 50 * fontScale };
}

export default StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.white,
  },
  panel: {
    flexGrow: 0,
    width: 340,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.white,
  },
  panelContent: { padding: spacing.lg, gap: spacing.md },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  maxMarks: { paddingRight: spacing.md, marginLeft: -spacing.sm, color: colors.inkMuted },
  footerInput: { minHeight: 66, maxHeight: 92 },
  tallComment: { minHeight: 180 },
});
