import { StyleSheet } from 'react-native';
import { colors } from '../theme';

const HANDLE_THICKNESS = 4;
const HANDLE_OFFSET = -HANDLE_THICKNESS;

export default StyleSheet.create({
  imageBox: { alignItems: 'center', justifyContent: 'center' },
  mask: { position: 'absolute', top: 0, left: 0, borderColor: colors.backdrop },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.gold },
  handle: { position: 'absolute', width: 24, height: 24, borderColor: colors.gold },
  topLeft: {
    top: HANDLE_OFFSET,
    left: HANDLE_OFFSET,
    borderTopWidth: HANDLE_THICKNESS,
    borderLeftWidth: HANDLE_THICKNESS,
  },
  topRight: {
    top: HANDLE_OFFSET,
    right: HANDLE_OFFSET,
    borderTopWidth: HANDLE_THICKNESS,
    borderRightWidth: HANDLE_THICKNESS,
  },
  bottomLeft: {
    bottom: HANDLE_OFFSET,
    left: HANDLE_OFFSET,
    borderBottomWidth: HANDLE_THICKNESS,
    borderLeftWidth: HANDLE_THICKNESS,
  },
  bottomRight: {
    bottom: HANDLE_OFFSET,
    right: HANDLE_OFFSET,
    borderBottomWidth: HANDLE_THICKNESS,
    borderRightWidth: HANDLE_THICKNESS,
  },
});
