import { View } from 'react-native';
import styles from '../../styles/fees/invoiceStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';

/** `details` is `[{ label, value }]`. */
export default function DetailRows({ details }) {
  return (
    <View style={styles.rows}>
      {details.map(({ label, value }) => (
        <View key={label} style={styles.row} accessible>
          <AppText variant="caption" style={styles.detailLabel}>
            {label}
          </AppText>
          <AppText variant="caption" color={colors.ink} selectable style={styles.detailValue}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
