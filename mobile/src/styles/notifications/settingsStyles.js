import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fullWidthLabel: { width: '100%' },
  channelColumn: { width: 64, alignItems: 'center' },
});
