import { Image, View } from 'react-native';
import { useLocalUri } from '../api/files';
import styles from '../styles/components/cardStyles';
import { colors } from '../styles/theme';
import Icon from './Icon';

/** Shows the protected image at `fileUrl`, cached on the device. `style` must give it a size. */
export default function RemoteImage({ fileUrl, label, isThumbnail = false, resizeMode, style }) {
  const { data: uri, isError } = useLocalUri(isThumbnail ? `${fileUrl}/thumbnail` : fileUrl);
  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        resizeMode={resizeMode}
        style={style}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={isError ? `${label}: could not be loaded` : label}
      style={[styles.imagePlaceholder, style]}
    >
      <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} color={colors.inkMuted} />
    </View>
  );
}
