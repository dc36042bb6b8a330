import { Platform, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  page: { padding: spacing.lg },
  picture: { width: '100%', alignSelf: 'center' },
  paragraph: { fontSize: 16, lineHeight: 26 },
  heading: { fontSize: 19, lineHeight: 28, fontWeight: '700', color: colors.board },
  subheading: { fontWeight: '700', color: colors.board },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  deleted: { textDecorationLine: 'line-through' },
  link: { color: colors.boardLight, textDecorationLine: 'underline' },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 14 },
  codeBlock: { padding: spacing.md, borderRadius: radii.sm, backgroundColor: colors.page },
  callout: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.creamBorder,
    backgroundColor: colors.cream,
  },
  rule: { height: 1, backgroundColor: colors.border },
  listItem: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  listMarker: { minWidth: spacing.lg, textAlign: 'center', color: colors.boardLight },
  table: { flexGrow: 1, flexDirection: 'column' },
  tableRow: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tableHeader: { backgroundColor: colors.selected },
  tableCell: { flexGrow: 1, width: 130, justifyContent: 'center', padding: spacing.sm },
  input: { minHeight: 200 },
});
