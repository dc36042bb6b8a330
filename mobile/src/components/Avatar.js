import { View } from 'react-native';
import styles from '../styles/components/cardStyles';
import { colors } from '../styles/theme';
import AppText from './AppText';
import RemoteImage from './RemoteImage';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, photoUrl, size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) {
    return <RemoteImage fileUrl={photoUrl} label={`Photo of ${name}`} isThumbnail style={shape} />;
  }
  return (
    <View aria-hidden style={[styles.imagePlaceholder, shape]}>
      <AppText
        variant="strong"
        color={colors.boardLight}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
