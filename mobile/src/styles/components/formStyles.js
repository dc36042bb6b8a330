import { StyleSheet } from 'react-native';
import { colors, fontFamily, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export const webDateInputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.sm,
  background: colors.white,
  color: colors.ink,
  fontFamily,
  fontSize: 16,
};

export default StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 14 },
  inputBox: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.white,
  },
  focusedInputBox: { borderColor: colors.boardLight, boxShadow: `0 0 0 1px ${colors.boardLight}` },
  invalidInputBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  roundInputBox: { borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 11,
    fontFamily,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 110, textAlignVertical: 'top' },
  leadingIcon: { marginLeft: 14, marginRight: -6 },
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
