import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { colors } from '../styles/theme';

/** `fraction` is 0 to 1. */
export default function ProgressBar({ label, fraction, color = colors.boardLight, style }) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.progressTrack, style]}
    >
      <View style={[styles.progressFill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}
