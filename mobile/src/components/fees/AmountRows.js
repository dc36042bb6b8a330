import { View } from 'react-native';
import styles from '../../styles/fees/invoiceStyles';
import AppText from '../AppText';

/** `rows` is `[{ label, value }]`, ending in the total. */
export default function AmountRows({ rows }) {
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value }, index) => {
        const variant = index === rows.length - 1 ? 'strong' : 'body';
        return (
          <View key={index} style={styles.row} accessible>
            <AppText variant={variant} style={styles.amountLabel}>
              {label}
            </AppText>
            <AppText variant={variant}>{value}</AppText>
          </View>
        );
      })}
    </View>
  );
}
