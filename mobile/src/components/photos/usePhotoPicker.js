import { useState } from 'react';
import { CameraPermissionError, captureImage, pickImages } from '../../device/photoPicker';
import { usePickerStore } from '../../stores/pickerStore';
import { confirmAction } from '../confirmAction';
import { showErrorToast } from '../toasts';
import { preparePhotos } from './preparePhotos';

/**
 * Calls `onPicked` with a non-empty array of upright local files within `maxEdge` (1600 px by
 * default). `actions` lists both sources for an ActionSheet.
 */
export function usePhotoPicker({
  onPicked,
  onProblems = ([firstProblem]) => showErrorToast(firstProblem),
  allowsMultiple = false,
  maxCount,
  maxEdge,
  maxGalleryBytes,
  recoveryTarget = null,
}) {
  const [isPreparing, setIsPreparing] = useState(false);

  async function runPicker(launchPicker, maxBytes) {
    try {
      usePickerStore.setState({ recoveryTarget });
      const images = await launchPicker();
      setIsPreparing(true);
      const { photos, problems } = await preparePhotos(images, { maxEdge, maxBytes, maxCount });
      if (photos.length > 0) await onPicked(photos);
      if (problems.length > 0) onProblems(problems);
    } catch (error) {
      if (error instanceof CameraPermissionError) await offerGallery();
      else onProblems(['Could not get that photo. Try again, or choose another.']);
    } finally {
      usePickerStore.setState({ recoveryTarget: null });
      setIsPreparing(false);
    }
  }

  function openGallery() {
    return runPicker(() => pickImages(allowsMultiple), maxGalleryBytes);
  }

  function openCamera() {
    return runPicker(captureImage);
  }

  async function offerGallery() {
    const isConfirmed = await confirmAction({
      title: 'The camera is not allowed',
      message: 'Choose a photo from your gallery instead, or allow the camera in Settings.',
      confirmLabel: 'Open gallery',
    });
    if (isConfirmed) await openGallery();
  }

  const actions = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: openCamera },
    { label: 'Choose from gallery', icon: 'images-outline', onPress: openGallery },
  ];
  return { openCamera, openGallery, actions, isPreparing };
}
