import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export default StyleSheet.create({
  toolbar: { backgroundColor: colors.white },
  toolbarContent: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  tool: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTool: { borderColor: colors.board },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
});
