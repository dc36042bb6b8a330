import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.board },
  gold: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.board },
  inactiveFilled: { backgroundColor: colors.border },
  inactiveOutlined: { borderColor: colors.border },
  touchable: { borderRadius: radii.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
  compactContent: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  textOnlyContent: { paddingHorizontal: spacing.md },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
