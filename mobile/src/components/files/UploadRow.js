import { formatFileSize, joinDetails } from '@frontbench/rules/text';
import { View } from 'react-native';
import styles from '../../styles/files/uploadStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import FileRow from './FileRow';

const STATUS_LABELS = { queued: 'Waiting', uploading: 'Uploading', uploaded: 'Uploaded' };

/** One of `uploads.items`, with its progress and controls. `extraAction` precedes the controls. */
export default function UploadRow({ item, uploads, extraAction }) {
  const { name, status } = item;
  const isUploading = status === 'uploading';
  return (
    <FileRow
      file={item}
      subtitle={joinDetails(formatFileSize(item.size), STATUS_LABELS[status])}
      action={
        <View style={styles.actions}>
          {status === 'failed' ? (
            <IconButton
              icon="refresh"
              label={`Retry ${name}`}
              onPress={() => uploads.retryItem(item)}
            />
          ) : (
            extraAction
          )}
          <IconButton
            icon={isUploading ? 'stop-circle-outline' : 'close'}
            label={`${isUploading ? 'Cancel' : 'Remove'} ${name}`}
            color={colors.inkMuted}
            onPress={() => (isUploading ? uploads.cancelItem(item) : uploads.removeItem(item))}
          />
        </View>
      }
    >
      {isUploading && (
        <ProgressBar label={`Uploading ${name}`} fraction={item.progress} style={styles.progress} />
      )}
      {status === 'failed' && (
        <AppText variant="caption" role="alert" color={colors.danger}>
          {item.errorMessage}
        </AppText>
      )}
    </FileRow>
  );
}
