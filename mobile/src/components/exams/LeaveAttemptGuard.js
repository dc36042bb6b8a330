import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';

/** Asks before the close button or the system's back button leaves a running attempt. */
export default function LeaveAttemptGuard() {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const dismissDialog = () => setBlockedAction(null);
  return (
    <Dialog
      title="Leave the test?"
      onDismiss={dismissDialog}
      actions={
        <>
          <Button variant="text" label="Leave" onPress={() => navigation.dispatch(blockedAction)} />
          <Button label="Stay" onPress={dismissDialog} />
        </>
      }
    >
      <AppText>
        The timer keeps running. Your answers are kept, and you can come back until time is up.
      </AppText>
    </Dialog>
  );
}
