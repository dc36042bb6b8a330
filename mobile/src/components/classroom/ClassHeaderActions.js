import { formatCount } from '@frontbench/rules/text';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useEndSession } from '../../api/classroom';
import { useUser } from '../../stores/authStore';
import { useVideoQualityStore } from '../../stores/videoQualityStore';
import styles from '../../styles/classroom/roomStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import { confirmAction } from '../confirmAction';
import Icon from '../Icon';
import IconButton from '../IconButton';
import OptionSheet from './OptionSheet';

const QUALITY_LABELS = {
  auto: 'Best picture for my network',
  small: 'Small picture, less data',
  audio: 'Sound only, least data',
};

function DataSaverButton() {
  const [isOpen, setIsOpen] = useState(false);
  const { quality } = useVideoQualityStore();
  return (
    <>
      <IconButton
        icon={quality === 'auto' ? 'cellular-outline' : 'leaf'}
        label="Data saver"
        isOnDark
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Data saver"
          labels={QUALITY_LABELS}
          value={quality}
          onChange={(value) => useVideoQualityStore.setState({ quality: value })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function EndClassButton({ session, liveClass }) {
  const navigation = useNavigation();
  const endSession = useEndSession(session.id);

  usePreventRemove(liveClass.isJoined, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Leave without ending the class?',
      message: 'Students stay in the class. It ends by itself after ten minutes with no teacher.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function confirmEnd() {
    const isConfirmed = await confirmAction({
      title: 'End the class?',
      message: 'Attendance is taken, and the class cannot be started again.',
      confirmLabel: 'End for everyone',
      isDestructive: true,
    });
    if (isConfirmed) endSession.mutate(undefined, { onSuccess: liveClass.markEnded });
  }

  return (
    <Button
      variant="danger"
      isCompact
      label="End class"
      maxFontSizeMultiplier={1.2}
      requiresNetwork
      isLoading={endSession.isPending}
      onPress={confirmEnd}
    />
  );
}

export default function ClassHeaderActions({ session, liveClass }) {
  const isStudent = useUser().role === 'student';
  const { participantCount } = liveClass;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${formatCount(participantCount, 'student')} attending`}
        style={styles.participantCount}
      >
        <Icon name="people" size={18} color={colors.goldOnDark} />
        <AppText color={colors.goldOnDark} maxFontSizeMultiplier={1.2}>
          {participantCount}
        </AppText>
      </View>
      {isStudent ? <DataSaverButton /> : <EndClassButton session={session} liveClass={liveClass} />}
    </>
  );
}
