import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  item: { flexGrow: 1, maxWidth: '100%' },
});
