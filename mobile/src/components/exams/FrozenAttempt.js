import { syncAttempts, useSyncError } from '../../api/attemptSync';
import { useIsOnline } from '../../api/hooks';
import { getRemainingMs } from '../../stores/attemptStore';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import Screen from '../Screen';
import AttemptTotals from './AttemptTotals';

/** An attempt that has ended on this device and is waiting for the server. */
export default function FrozenAttempt({ attempt }) {
  const syncError = useSyncError(attempt);
  const isOnline = useIsOnline();

  if (isOnline && !syncError) {
    return (
      <Screen title={attempt.title}>
        <EmptyState
          icon="cloud-upload-outline"
          title={attempt.isFinished ? 'Submitting your answers…' : 'Checking the time left…'}
          message="This takes only a moment."
        />
      </Screen>
    );
  }
  return (
    <Screen title={attempt.title}>
      <EmptyState
        icon="phone-portrait-outline"
        title={getRemainingMs(attempt) === 0 ? 'Time is up' : 'Waiting to submit'}
        message="Your answers are safe on this device. Keep the app open: they are submitted as soon as the connection returns."
        action={isOnline && <Button label="Try again" onPress={syncAttempts} />}
      />
      <AttemptTotals attempt={attempt} />
      {isOnline && <Notice tone="danger" message={syncError.message} />}
    </Screen>
  );
}
