import { Text } from 'react-native';
import styles from '../styles/components/textStyles';

/** `variant` is display, title, heading, strong, body, caption or label. */
export default function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        color && { color },
        style,
      ]}
      {...textProps}
    />
  );
}
