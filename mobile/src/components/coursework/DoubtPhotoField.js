import { View } from 'react-native';
import {
  MAX_UNCROPPED_EDGE,
  removeDoubtPhotos,
  saveOriginalPhoto,
} from '../../stores/doubtDraftStore';
import styles from '../../styles/coursework/doubtStyles';
import { layout } from '../../styles/layout';
import Button from '../Button';
import SourceTiles from '../files/SourceTiles';
import FieldFrame from '../forms/FieldFrame';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import RemoteImage from '../RemoteImage';

export default function DoubtPhotoField({ photo, isDisabled, onCrop }) {
  const picker = usePhotoPicker({
    maxEdge: MAX_UNCROPPED_EDGE,
    recoveryTarget: { screenName: 'DoubtComposer', params: {} },
    onPicked: ([pickedPhoto]) => saveOriginalPhoto(pickedPhoto),
  });
  return (
    <FieldFrame
      label="Photo of the question"
      hint={!photo && 'A screenshot works too. You can crop it next.'}
    >
      {photo ? (
        <>
          <RemoteImage
            fileUrl={photo.storeKey}
            label="Your photo"
            resizeMode="contain"
            style={styles.photo}
          />
          <View style={layout.spreadRow}>
            <Button
              variant="text"
              isCompact
              icon="crop"
              label="Crop or rotate"
              isDisabled={isDisabled}
              onPress={onCrop}
            />
            <Button
              variant="text"
              isCompact
              label="Change photo"
              isDisabled={isDisabled}
              onPress={removeDoubtPhotos}
            />
          </View>
        </>
      ) : (
        <SourceTiles picker={picker} />
      )}
    </FieldFrame>
  );
}
