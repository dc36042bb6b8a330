import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmAction } from '../confirmAction';

/** Asks before leaving the screen while `hasUnsavedChanges`, unless `isSavedRef.current` is true. */
export function useDiscardGuard(hasUnsavedChanges, isSavedRef) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSavedRef?.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
