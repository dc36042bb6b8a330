import { Children } from 'react';
import { View } from 'react-native';
import styles from '../styles/components/buttonRowStyles';
import { layout } from '../styles/layout';

/** Buttons that share a row's width, and stack when their labels do not fit side by side. */
export default function ButtonRow({ children }) {
  return (
    <View style={layout.wrappingRow}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.item}>
          {button}
        </View>
      ))}
    </View>
  );
}
