import { useEffect } from 'react';
import { create } from 'zustand';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

const useConfirmStore = create(() => ({ request: null }));

/** Asks `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`; resolves to a boolean. */
export function confirmAction(options) {
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function ConfirmDialogHost() {
  const { request } = useConfirmStore();
  // A pending question must not outlive a sign-out.
  useEffect(() => () => useConfirmStore.setState({ request: null }), []);
  if (!request) return null;

  function answerRequest(isConfirmed) {
    useConfirmStore.setState({ request: null });
    request.resolve(isConfirmed);
  }

  return (
    <Dialog
      title={request.title}
      onDismiss={() => answerRequest(false)}
      actions={
        <>
          <Button
            variant="text"
            label={request.cancelLabel ?? 'Cancel'}
            onPress={() => answerRequest(false)}
          />
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => answerRequest(true)}
          />
        </>
      }
    >
      <AppText>{request.message}</AppText>
    </Dialog>
  );
}
