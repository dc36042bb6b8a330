import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  day: {
    width: 38,
    height: 42,
    marginVertical: 2,
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: radii.sm,
  },
  mark: {
    minWidth: 104,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
