import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.goldDeep },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.gold,
  },
});
