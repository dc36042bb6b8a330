import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEndSession } from '../../api/classroom';
import Button from '../Button';
import { confirmAction } from '../confirmAction';

export default function EndClassButton({ session, liveClass }) {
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
