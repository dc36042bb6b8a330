import { describeOversizedFile } from '@frontbench/rules/files';
import { useState } from 'react';
import { CameraPermissionError, captureImage, pickImages } from '../../device/photoPicker';
import { preparePhoto } from '../../device/photos';
import { usePickerStore } from '../../stores/pickerStore';
import { confirmAction } from '../confirmAction';
import { showErrorToast } from '../toasts';

/** Converts one image at a time, because a decoded photo takes tens of megabytes. */
export async function preparePhotos(images, { maxEdge, maxBytes = Infinity }) {
  const photos = [];
  const problems = [];
  for (const image of images) {
    try {
      if (image.size > maxBytes) problems.push(describeOversizedFile(image.name, maxBytes));
      else photos.push(await preparePhoto(image, maxEdge));
    } catch {
      problems.push(`“${image.name}” is empty or is not a photo that this device can open.`);
    }
  }
  return { photos, problems };
}

/**
 * Calls `onPicked` with a non-empty array of upright local files within `maxEdge` (1600 px by
 * default). `actions` lists both sources for an ActionSheet.
 */
export function usePhotoPicker({
  onPicked,
  onProblems = ([firstProblem]) => showErrorToast(firstProblem),
  allowsMultiple = false,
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
      const { photos, problems } = await preparePhotos(images, { maxEdge, maxBytes });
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
