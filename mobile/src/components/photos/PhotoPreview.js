import { useNavigation } from '@react-navigation/native';
import styles from '../../styles/photos/previewStyles';
import RemoteImage from '../RemoteImage';
import Touchable from '../Touchable';

/** An image that opens the viewer. Its default size suits a chat bubble. */
export default function PhotoPreview({
  fileUrl,
  label,
  isThumbnail,
  resizeMode = 'contain',
  style = styles.bubbleSize,
}) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Open: ${label}`}
      style={[styles.frame, style]}
      onPress={() => navigation.navigate('ImageViewer', { fileUrl })}
    >
      <RemoteImage
        fileUrl={fileUrl}
        label={label}
        isThumbnail={isThumbnail}
        resizeMode={resizeMode}
        style={styles.image}
      />
    </Touchable>
  );
}
