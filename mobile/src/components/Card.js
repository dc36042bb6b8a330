import { View } from 'react-native';
import styles from '../styles/components/cardStyles';

/** `tone` is white, or cream for the one card that holds a screen's main action. */
export default function Card({ tone = 'white', style, ...viewProps }) {
  return <View style={[styles.card, styles[tone], style]} {...viewProps} />;
}
