import { useState } from 'react';
import { View } from 'react-native';
import { resolveServerUrl } from '../../api/client';
import { useIsOnline } from '../../api/hooks';
import styles from '../../styles/classroom/stageStyles';
import Notice from '../Notice';
import KeepAwake from './KeepAwake';
import MediaFrame from './MediaFrame';

/** Uploads any part of a recording that is still on this device, in an invisible page. */
export default function PendingChunksNotice() {
  const isOnline = useIsOnline();
  const [pendingCount, setPendingCount] = useState(0);
  return (
    <>
      {pendingCount > 0 && <KeepAwake />}
      {pendingCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message="Uploading the rest of the recording. Keep this screen open."
        />
      )}
      {isOnline && (
        <View aria-hidden style={styles.invisibleFrame}>
          <MediaFrame
            url={resolveServerUrl('/pages/recorder/upload.html')}
            title="Recording upload"
            onMessage={(message) => setPendingCount(message.pendingCount)}
          />
        </View>
      )}
    </>
  );
}
