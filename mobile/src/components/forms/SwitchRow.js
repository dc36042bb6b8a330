import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import styles from '../../styles/components/formStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';

export default function SwitchRow({ label, hint, value, onChange, isDisabled }) {
  return (
    <View style={styles.switchRow}>
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </View>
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
