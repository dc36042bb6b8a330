import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

export default StyleSheet.create({
  bar: { backgroundColor: colors.white, borderBottomWidth: 1, borderBottomColor: colors.border },
  barContent: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 2 },
  rowActions: { flexDirection: 'row' },
  rowDetail: { marginTop: spacing.xs },
});
