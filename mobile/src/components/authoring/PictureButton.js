import { useState } from 'react';
import ActionSheet from '../ActionSheet';
import Button from '../Button';
import { usePhotoPicker } from '../photos/usePhotoPicker';

/** A button that offers the camera and the gallery. `pickerOptions` go to usePhotoPicker. */
export default function PictureButton({ label, pickerOptions, ...buttonProps }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { actions, isPreparing } = usePhotoPicker(pickerOptions);
  return (
    <>
      <Button
        icon="image-outline"
        label={label}
        requiresNetwork
        isLoading={isPreparing}
        onPress={() => setIsChoosing(true)}
        {...buttonProps}
      />
      {isChoosing && (
        <ActionSheet title={label} actions={actions} onDismiss={() => setIsChoosing(false)} />
      )}
    </>
  );
}
