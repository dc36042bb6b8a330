import { useApiMutation } from '../../api/hooks';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Dialog } from './Dialog';
import { DialogButton } from './DialogButton';

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  action,
  successMessage,
  onClose,
}) {
  const mutation = useApiMutation(action, { successMessage, showsErrorToast: false });
  return (
    <Dialog title={title} description={message} onClose={onClose}>
      {mutation.error && <Notice tone="danger">{mutation.error.message}</Notice>}
      <div className="form-actions">
        <Button onClick={onClose}>Cancel</Button>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={mutation.isPending}
          onClick={() => mutation.mutate(undefined, { onSuccess: onClose })}
        >
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}

/**
 * A Button that asks before it writes. `confirmation` is
 * `{ title, message, confirmLabel, action(), successMessage, isDestructive? }`.
 */
export function ConfirmButton({ confirmation, ...buttonProps }) {
  return (
    <DialogButton
      renderDialog={(onClose) => <ConfirmDialog {...confirmation} onClose={onClose} />}
      {...buttonProps}
    />
  );
}
