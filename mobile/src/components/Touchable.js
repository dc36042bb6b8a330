import { Pressable } from 'react-native';
import { layout } from '../styles/layout';

/** A Pressable that dims while pressed. Its role defaults to button. */
export default function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...pressableProps}
    />
  );
}
