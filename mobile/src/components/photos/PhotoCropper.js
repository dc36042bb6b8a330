import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalUri } from '../../api/files';
import { cropPhoto } from '../../device/photos';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import Screen from '../Screen';
import { FULL_CROP, rotateCrop, rotateSize, toPixelRectangle } from './cropGeometry';
import CropStage from './CropStage';

/** A screen that crops and rotates the stored `photo`. `onCropped` receives a new local file. */
export default function PhotoCropper({ photo, onCropped, onCancel }) {
  const uriQuery = useLocalUri(photo.storeKey);
  const localPhoto = { ...photo, uri: uriQuery.data };
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [crop, setCrop] = useState(FULL_CROP);
  const cropMutation = useMutation({
    async mutationFn() {
      const rectangle = toPixelRectangle(crop, rotateSize(photo, quarterTurns));
      await onCropped(await cropPhoto(localPhoto, quarterTurns * 90, rectangle));
    },
  });

  function handleRotate() {
    setQuarterTurns((quarterTurns + 1) % 4);
    setCrop(rotateCrop(crop));
  }

  return (
    <Screen
      title="Crop to the question"
      subtitle="Drag the corners or the edges"
      backIcon="close"
      onBack={onCancel}
      query={uriQuery}
      isScrollable={false}
      footer={
        <>
          {cropMutation.isError && (
            <Notice
              tone="danger"
              message="Could not save this photo. Try again, or take another."
            />
          )}
          <ButtonRow>
            <Button variant="secondary" icon="refresh" label="Rotate" onPress={handleRotate} />
            <Button
              label="Use photo"
              isDisabled={!localPhoto.uri}
              isLoading={cropMutation.isPending}
              onPress={() => cropMutation.mutate()}
            />
          </ButtonRow>
        </>
      }
    >
      {() => (
        <CropStage
          photo={localPhoto}
          quarterTurns={quarterTurns}
          crop={crop}
          onCropChange={setCrop}
        />
      )}
    </Screen>
  );
}
