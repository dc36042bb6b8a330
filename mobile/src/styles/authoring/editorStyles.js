import { Platform, StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

// A native multiline input grows with its text. A browser's needs this property.
const growingInput = Platform.select({ web: { fieldSizing: 'content' }, default: {} });

export default StyleSheet.create({
  list: { padding: spacing.lg, gap: spacing.md },
  previewList: { gap: spacing.xl },
  preview: { gap: spacing.md, marginTop: spacing.sm },
  fieldPair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pairedField: { flexGrow: 1, flexBasis: 120 },
  fullWidthField: { width: '100%' },
  dateField: { flexGrow: 1, flexBasis: 240 },
  inlineButton: { alignSelf: 'flex-start' },
  toolRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  pictureThumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  summaryCard: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: spacing.xs },
  summaryContent: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: 10 },
  numberTile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 28,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  invalidNumberTile: { backgroundColor: colors.dangerSurface },
  keyButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  selectedKeyButton: { borderColor: colors.boardLight, backgroundColor: colors.boardLight },
  questionInput: growingInput,
  optionInput: { ...growingInput, minHeight: 46, textAlignVertical: 'center' },
  correctOptionBox: { backgroundColor: colors.selected },
  optionError: { marginLeft: MIN_TOUCH_SIZE + spacing.sm },
  exampleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  exampleDrawing: { width: '42%' },
  sample: {
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
    color: colors.ink,
  },
});
