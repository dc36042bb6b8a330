import { IMAGE_TYPES } from '@frontbench/rules/files';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import styles from '../../styles/authoring/editorStyles';
import { layout } from '../../styles/layout';
import Button from '../Button';
import { useUploads } from '../files/useUploads';
import PhotoPreview from '../photos/PhotoPreview';
import PictureButton from './PictureButton';

/** An upload list of one picture, which moves to the form's `imageUrl` once it is uploaded. */
export function usePictureUpload(form) {
  const uploads = useUploads({ maxCount: 1, limits: { types: IMAGE_TYPES } });
  const [uploadedUrl] = uploads.fileUrls;
  const acceptUpload = useEffectEvent(() => {
    form.setValue('imageUrl', uploadedUrl);
    uploads.removeItem(uploads.items[0]);
  });
  useEffect(() => {
    if (uploadedUrl) acceptUpload();
  }, [uploadedUrl]);
  return uploads;
}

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
