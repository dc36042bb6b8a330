import { ActivityIndicator, View } from 'react-native';
import styles from '../styles/components/screenStyles';
import { colors } from '../styles/theme';

export default function LoadingState() {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.boardLight} />
    </View>
  );
}
