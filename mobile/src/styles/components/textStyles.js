import { StyleSheet } from 'react-native';
import { colors, fontFamily } from '../theme';

export default StyleSheet.create({
  base: { fontFamily, color: colors.ink },
  centered: { textAlign: 'center' },
  display: { fontSize: 30, lineHeight: 40, fontWeight: '700', color: colors.board },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700', color: colors.board },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: '700', color: colors.board },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 23 },
  caption: { fontSize: 13, lineHeight: 19, color: colors.inkMuted },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
});
