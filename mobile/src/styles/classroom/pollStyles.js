import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

export default StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.creamBorder,
    backgroundColor: colors.white,
  },
  selectedOption: { borderColor: colors.board },
  resultBar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.gold },
});
