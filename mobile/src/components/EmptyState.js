import { View } from 'react-native';
import styles from '../styles/components/screenStyles';
import { colors } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** `message` says what to do next, and `action` is the button that does it. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.state}>
      <View style={styles.stateIcon}>
        <Icon name={icon} size={30} />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.inkMuted} isCentered style={styles.stateMessage}>
        {message}
      </AppText>
      {action}
    </View>
  );
}
