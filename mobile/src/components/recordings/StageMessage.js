import { View } from 'react-native';
import styles from '../../styles/classroom/playerStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function StageMessage({ icon, message, action }) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={40} color={colors.gold} />
      <AppText color={colors.inkOnDark} isCentered>
        {message}
      </AppText>
      {action}
    </View>
  );
}
