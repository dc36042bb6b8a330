import { StyleSheet } from 'react-native';
import { CONTENT_MAX_WIDTH, spacing } from './theme';

/** Layout primitives, so that most screens need no style sheet of their own. */
export const layout = StyleSheet.create({
  // Without minWidth, a browser lets a long word overflow its row.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  pressed: { opacity: 0.65 },
});
