import { View } from 'react-native';
import styles from '../../styles/files/uploadStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import LoadingState from '../LoadingState';
import Touchable from '../Touchable';
import { useHasLargeText } from '../useHasLargeText';

/** Tiles for the camera and gallery of `picker` (from usePhotoPicker), then `extraSources`. */
export default function SourceTiles({ picker, extraSources = [], isDisabled = false }) {
  const hasLargeText = useHasLargeText();
  if (picker.isPreparing) return <LoadingState />;
  const sources = [
    { label: 'Camera', icon: 'camera-outline', onPress: picker.openCamera },
    { label: 'Gallery', icon: 'images-outline', onPress: picker.openGallery },
    ...extraSources,
  ];
  const color = isDisabled ? colors.inkMuted : colors.board;
  return (
    <View style={styles.sources}>
      {sources.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          style={[styles.source, hasLargeText && styles.largeTextSource]}
          disabled={isDisabled}
          onPress={onPress}
        >
          <Icon name={icon} size={26} color={color} />
          <AppText variant="strong" color={color}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
