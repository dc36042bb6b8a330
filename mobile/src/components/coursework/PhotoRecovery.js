import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { Platform } from 'react-native';
import { documentStore } from '../../device/fileStore';
import { recoverPendingImages } from '../../device/photoPicker';
import { createUploadItem } from '../../stores/createUploadItem';
import { useIsHydrated } from '../../stores/createUserStore';
import {
  MAX_UNCROPPED_EDGE,
  saveOriginalPhoto,
  useDoubtDraftStore,
} from '../../stores/doubtDraftStore';
import { usePickerStore } from '../../stores/pickerStore';
import { updateSubmissionDraft, useSubmissionDraftStore } from '../../stores/submissionDraftStore';
import { appendUploadItem } from '../files/useUploads';
import { preparePhotos } from '../photos/preparePhotos';
import { showErrorToast } from '../toasts';

async function addToDraft({ assignmentId }, images) {
  const { photos, problems } = await preparePhotos(images, {
    maxEdge: assignmentId ? undefined : MAX_UNCROPPED_EDGE,
  });
  if (problems.length > 0) showErrorToast(problems[0]);
  for (const photo of photos) {
    if (assignmentId) {
      const item = await createUploadItem(documentStore, photo);
      updateSubmissionDraft(assignmentId, (items) => appendUploadItem(items, item));
    } else {
      await saveOriginalPhoto(photo);
    }
  }
}

async function recoverDraft(navigation) {
  const { recoveryTarget } = usePickerStore.getState();
  if (!recoveryTarget) return;
  usePickerStore.setState({ recoveryTarget: null });
  try {
    await addToDraft(recoveryTarget.params, await recoverPendingImages());
  } catch {
    showErrorToast('Your last photo was lost. Take it again.');
  }
  navigation.navigate(recoveryTarget.screenName, recoveryTarget.params);
}

/**
 * Android may kill the app while the camera is open. At the next launch, this adds the photo to
 * the draft that it was taken for and reopens that draft.
 */
export default function PhotoRecovery() {
  const navigation = useContext(NavigationContainerRefContext);
  const isHydrated = [
    useIsHydrated(usePickerStore),
    useIsHydrated(useDoubtDraftStore),
    useIsHydrated(useSubmissionDraftStore),
  ].every(Boolean);

  useEffect(() => {
    if (isHydrated && Platform.OS === 'android') recoverDraft(navigation);
  }, [isHydrated, navigation]);
  return null;
}
