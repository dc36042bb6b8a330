import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { layout } from '../styles/layout';
import { tones } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import { useScreenReaderAlert } from './useScreenReaderAlert';

/** An inline message. Screen readers announce one whose tone is danger. */
export default function Notice({ message, tone = 'warning', icon, action, maxFontSizeMultiplier }) {
  const { background, foreground } = tones[tone];
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  useScreenReaderAlert(isError && message);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={[layout.row, styles.noticeMessage]}>
        <Icon name={icon ?? defaultIcon} color={foreground} />
        <AppText
          color={foreground}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={layout.fill}
        >
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}
