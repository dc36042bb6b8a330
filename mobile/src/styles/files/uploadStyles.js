import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
  progress: { height: 6, marginTop: spacing.xs },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: {
    flexGrow: 1,
    flexBasis: 90,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  largeTextSource: { flexBasis: 'auto', minWidth: '40%', paddingHorizontal: spacing.sm },
});
