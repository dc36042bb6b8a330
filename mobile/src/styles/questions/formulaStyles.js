import { StyleSheet } from 'react-native';
import { spacing } from '../theme';

export default StyleSheet.create({
  flow: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  blockLine: { justifyContent: 'center', rowGap: spacing.xs, marginVertical: spacing.sm },
  word: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', maxWidth: '100%' },
  text: { flexShrink: 1 },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
