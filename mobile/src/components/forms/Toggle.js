import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import styles from '../../styles/components/formStyles';
import { spacing } from '../../styles/theme';

export default function Toggle({ label, value, onChange, isDisabled }) {
  return (
    <View style={styles.switchRow}>
      <Switch
        aria-label={label}
        hitSlop={spacing.md}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
      />
    </View>
  );
}
