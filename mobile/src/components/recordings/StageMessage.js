import { View } from 'react-native';
import styles from '../../styles/classroom/playerStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function StageMessage({ icon, message, action }) {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={40} color={colors.gold} />
      <AppText color={colors.inkOnDark} isCentered maxFontSizeMultiplier={1.3}>
        {message}
      </AppText>
      {action}
    </View>
  );
}
