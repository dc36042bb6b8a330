import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.board },
  gold: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.board },
  text: { paddingHorizontal: spacing.md },
  dangerText: { paddingHorizontal: spacing.md },
  header: { paddingHorizontal: spacing.md },
  inactiveFilled: { backgroundColor: colors.border },
  inactiveOutlined: { borderColor: colors.border },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
