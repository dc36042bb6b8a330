import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  rowButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
