import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  messageList: { padding: spacing.lg },
  message: { marginTop: spacing.sm },
  dayLabel: { marginVertical: spacing.md },
});
