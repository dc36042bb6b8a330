import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-start',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  other: { backgroundColor: colors.white, borderColor: colors.border },
  teacher: { backgroundColor: colors.cream, borderColor: colors.creamBorder },
  own: { alignSelf: 'flex-end', backgroundColor: colors.selected, borderColor: colors.boardLight },
  footnote: { fontSize: 12, alignSelf: 'flex-end' },
});
