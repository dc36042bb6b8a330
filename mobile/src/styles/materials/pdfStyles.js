import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

export default StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  narrowContent: { width: 280, alignSelf: 'center' },
  passwordForm: { gap: spacing.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    padding: spacing.xs,
    paddingVertical: 6,
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderTopColor: colors.creamBorder,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  pageBox: { width: 56, marginRight: spacing.sm },
  pageInput: { minHeight: 42, paddingHorizontal: 0, paddingVertical: 0, textAlign: 'center' },
});
