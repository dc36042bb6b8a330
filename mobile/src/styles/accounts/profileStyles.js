import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
