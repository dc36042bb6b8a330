import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from './theme';

export default StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  rail: { width: 232, padding: spacing.md, gap: spacing.xs, backgroundColor: colors.board },
  railBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    marginBottom: spacing.lg,
  },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  activeRailItem: { backgroundColor: colors.boardLight },
  tabBar: { flexDirection: 'row', backgroundColor: colors.board },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 60 },
  tabLabel: { fontSize: 11, lineHeight: 16 },
});
