import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  frame: {
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  bubbleSize: { width: 240, maxWidth: '100%', aspectRatio: 4 / 3, marginVertical: spacing.xs },
  image: { width: '100%', height: '100%' },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  documentTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
});
