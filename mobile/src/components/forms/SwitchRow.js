import { View } from 'react-native';
import styles from '../../styles/components/formStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Toggle from './Toggle';

export default function SwitchRow({ label, hint, ...toggleProps }) {
  return (
    <View style={styles.switchRow}>
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </View>
      <Toggle label={label} {...toggleProps} />
    </View>
  );
}
