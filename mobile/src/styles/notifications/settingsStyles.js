import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  channelColumn: { width: 64, alignItems: 'center' },
});
