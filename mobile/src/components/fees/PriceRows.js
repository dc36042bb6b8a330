import { listPriceRows } from '@frontbench/rules/receipts';
import { View } from 'react-native';
import styles from '../../styles/fees/invoiceStyles';
import AppText from '../AppText';

/** The fee, discount, tax and total of an invoice or a receipt. */
export default function PriceRows({ record, totalLabel }) {
  const rows = listPriceRows(record, totalLabel);
  return (
    <View style={styles.rows}>
      {rows.map(({ label, value }, index) => {
        const variant = index === rows.length - 1 ? 'strong' : 'body';
        return (
          <View key={index} style={styles.priceRow} accessible>
            <AppText variant={variant} style={styles.priceLabel}>
              {label}
            </AppText>
            <AppText variant={variant}>{value}</AppText>
          </View>
        );
      })}
    </View>
  );
}
