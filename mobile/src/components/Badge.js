import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { layout } from '../styles/layout';
import { tones } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is a key of `tones`. */
export default function Badge({ label, tone = 'neutral', icon }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.5} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}
