import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_SIZE, spacing } from '../theme';

export default StyleSheet.create({
  composer: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: { maxHeight: 120 },
  sendButton: { backgroundColor: colors.board },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
