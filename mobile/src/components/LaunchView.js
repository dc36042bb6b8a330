import { ActivityIndicator, View } from 'react-native';
import styles from '../styles/components/screenStyles';
import { colors } from '../styles/theme';

export default function LaunchView() {
  return (
    <View style={styles.launch}>
      <ActivityIndicator aria-label="Opening Frontbench" size="large" color={colors.gold} />
    </View>
  );
}
