import { isStaff } from '@frontbench/rules/roles';
import { formatOrdinal } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/classroom/roomStyles';
import { layout } from '../../styles/layout';
import { tones } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

const UPLOAD_BACKLOG_CHUNK_COUNT = 15;

function findTeacherBanner({ isPresenting, recorder }) {
  if (isPresenting && !recorder.isSupported) {
    const message = 'This device cannot record. Teach from Chrome, or upload a video afterwards.';
    return { icon: 'alert-circle', tone: 'danger', message };
  }
  if (recorder.pendingCount < UPLOAD_BACKLOG_CHUNK_COUNT) return null;
  return {
    icon: 'cloud-upload',
    message: 'Your upload is slow. The recording is kept on this device until it is sent.',
  };
}

function findStudentBanner({ ownHand, isTeacherPresent, hasTeacherJoined }, { microphone }) {
  // The class hears an allowed student even while the teacher is away.
  if (ownHand?.state === 'allowed') {
    const message =
      microphone === 'on'
        ? 'Your microphone is on. Ask your question.'
        : 'Turning your microphone on…';
    return { icon: 'mic', tone: 'success', message };
  }
  if (!isTeacherPresent) {
    const message = hasTeacherJoined
      ? 'The teacher’s connection dropped. Stay here: the class will continue.'
      : 'The teacher is not connected. Stay here until they join.';
    return { icon: 'hourglass', message };
  }
  if (!ownHand) return null;
  const message = `Your hand is up. You are ${formatOrdinal(ownHand.position)} in line.`;
  return { icon: 'hand-right', message };
}

function findBanner(user, liveClass, room) {
  if (liveClass.status === 'reconnecting') return { icon: 'sync', message: 'Reconnecting…' };
  if (!liveClass.isJoined) return null;
  const { microphoneProblem: message, retryMicrophone } = room;
  if (message) return { icon: 'mic-off', tone: 'danger', message, onRetry: retryMicrophone };
  return isStaff(user) ? findTeacherBanner(room) : findStudentBanner(liveClass, room);
}

/** The most urgent fact about this user's connection, hand or microphone, below the video. */
export default function ClassBanner({ liveClass, room }) {
  const banner = findBanner(useUser(), liveClass, room);
  if (!banner) return null;
  const { background, foreground } = tones[banner.tone ?? 'warning'];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={banner.icon} size={18} color={foreground} />
      <AppText variant="strong" color={foreground} maxFontSizeMultiplier={1.4} style={layout.fill}>
        {banner.message}
      </AppText>
      {banner.onRetry && (
        <Button
          variant="text"
          isCompact
          label="Try again"
          maxFontSizeMultiplier={1.2}
          onPress={banner.onRetry}
        />
      )}
    </View>
  );
}
