import { useCloseTest, useReleaseKey } from '../../api/exams';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../AppText';
import Button from '../Button';
import { confirmAction } from '../confirmAction';

export function CloseTestButton({ test }) {
  const closeTest = useCloseTest(test.id);

  async function handleClose() {
    const isConfirmed = await confirmAction({
      title: 'Close this test now?',
      message:
        'Students who are still writing are submitted with their saved answers, nobody else can start, and ranks go out.',
      confirmLabel: 'Close test',
      isDestructive: true,
    });
    if (isConfirmed) closeTest.mutate();
  }

  return (
    <Button
      variant="secondary"
      label="Close now"
      requiresNetwork
      isLoading={closeTest.isPending}
      onPress={handleClose}
    />
  );
}

export function ReleaseKeyButton({ test }) {
  const releaseKey = useReleaseKey(test.id);
  const { formatTime } = useDateFormat();

  async function handleRelease() {
    const isConfirmed = await confirmAction({
      title: 'Release the answers?',
      message:
        'Students see the key and explanations. Answers that arrive late from now on wait for you to accept them.',
      confirmLabel: 'Release',
    });
    if (isConfirmed) releaseKey.mutate();
  }

  return (
    <>
      <Button
        label="Release answers"
        requiresNetwork
        isLoading={releaseKey.isPending}
        onPress={handleRelease}
      />
      <AppText variant="caption" isCentered>
        Otherwise they go out at {formatTime(test.keyReleaseAt)}.
      </AppText>
    </>
  );
}
