import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  threadStatus: { alignItems: 'flex-end', gap: spacing.xs },
  messageList: { padding: spacing.lg },
  message: { marginTop: spacing.sm },
  dayLabel: { marginVertical: spacing.md },
});
