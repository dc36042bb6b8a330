import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  photo: {
    width: '100%',
    height: 200,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  drawButton: { alignSelf: 'flex-start', marginBottom: spacing.xs },
  headerBadge: { marginHorizontal: spacing.sm },
  publishedPhoto: { width: 120, height: 90 },
});
