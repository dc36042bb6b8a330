import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { layout } from '../styles/layout';
import { tones } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** An inline message. Screen readers announce one whose tone is danger. */
export default function Notice({ message, tone = 'warning', icon, action }) {
  const { background, foreground } = tones[tone];
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={[layout.row, styles.noticeMessage]}>
        <Icon name={icon ?? defaultIcon} color={foreground} />
        <AppText color={foreground} style={layout.fill}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}
