import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import Button from '../Button';
import PhotoPreview from '../photos/PhotoPreview';
import PictureButton from './PictureButton';

export default function QuestionPicture({ imageUrl, uploads, onRemove }) {
  if (!imageUrl) {
    return (
      <PictureButton
        variant="text"
        isCompact
        label="Add picture"
        isDisabled={uploads.items.length > 0}
        pickerOptions={{ onPicked: uploads.addFiles }}
      />
    );
  }
  return (
    <View style={layout.row}>
      <PhotoPreview
        fileUrl={imageUrl}
        label="Picture"
        isThumbnail
        style={styles.pictureThumbnail}
      />
      <Button variant="dangerText" isCompact label="Remove picture" onPress={onRemove} />
    </View>
  );
}
