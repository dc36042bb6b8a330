import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  button: { borderRadius: radii.pill, maxWidth: '100%' },
  outlined: { borderColor: colors.board },
  content: { minHeight: 48 },
  compactContent: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  label: { fontSize: 15, fontWeight: '700', flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
