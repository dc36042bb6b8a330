import { describeOversizedFile } from '@frontbench/rules/files';
import { MAX_VIDEO_BYTES, VIDEO_TYPES } from '@frontbench/rules/recordings';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { uploadRecording } from '../../api/classroom';
import { useApiMutation, useIsOnline } from '../../api/hooks';
import { removeTemporaryFile } from '../../device/temporaryFiles';
import uploadStyles from '../../styles/files/uploadStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import KeepAwake from '../classroom/KeepAwake';
import { confirmAction } from '../confirmAction';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import { chooseDocuments } from '../files/chooseDocuments';
import { showErrorToast } from '../toasts';

function confirmReplacement(file) {
  return confirmAction({
    title: 'Replace the recording?',
    message: `“${file.name}” takes its place, and the current recording is deleted.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

/** Lets a teacher make a video file the session's recording. The upload outlives the screen. */
export default function VideoUploadRow({ session }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  const isReplacement = session.status === 'recorded';

  const upload = useApiMutation(
    async (file) => {
      if (file.size > MAX_VIDEO_BYTES) {
        throw new Error(describeOversizedFile(file.name, MAX_VIDEO_BYTES));
      }
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      return uploadRecording(session.id, file, { signal, onProgress: setProgress });
    },
    { successMessage: 'Video uploaded', showsErrorToast: false },
  );

  function reportFailure(error) {
    // While the screen is open, the row shows the error.
    if (!navigation.isFocused()) showErrorToast(`The video was not uploaded. ${error.message}`);
  }

  async function chooseVideo() {
    const [file] = await chooseDocuments({ types: VIDEO_TYPES });
    if (!file) return;
    const isConfirmed = !isReplacement || (await confirmReplacement(file));
    if (isConfirmed) await upload.mutateAsync(file).catch(reportFailure);
    // On a phone, the picker made a copy of the whole video.
    removeTemporaryFile(file.uri);
  }

  if (upload.isPending) {
    return (
      <ListRow
        icon="cloud-upload-outline"
        title={upload.variables.name}
        subtitle={
          progress < 1 ? `Uploading, ${Math.floor(progress * 100)}%` : 'Preparing the video…'
        }
        action={
          progress < 1 && (
            <IconButton
              icon="close"
              label="Cancel upload"
              onPress={() => controllerRef.current.abort()}
            />
          )
        }
      >
        <KeepAwake />
        <ProgressBar
          label="Uploading the video"
          fraction={progress}
          style={uploadStyles.progress}
        />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={isReplacement ? 'Replace with a video' : 'Upload a video'}
      subtitle="MP4 or WebM, for a class taught elsewhere"
      isDisabled={!isOnline}
      onPress={chooseVideo}
    >
      {upload.isError && upload.error.code !== 'cancelled' && (
        <AppText variant="caption" role="alert" color={colors.danger}>
          {upload.error.message}
        </AppText>
      )}
    </ListRow>
  );
}
