import { useIsOnline } from '../../api/hooks';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { confirmAction } from '../confirmAction';
import Notice from '../Notice';

const EXPIRED_UPLOAD_MESSAGE = 'Your files are being uploaded again. Tap Submit when they finish.';

function UploadHint({ items }) {
  const isOnline = useIsOnline();
  if (items.every((item) => item.status === 'uploaded')) return null;
  const waitingMessage = isOnline
    ? 'Stay here while your files upload, then submit.'
    : 'Your files are saved. They upload when you are here and online.';
  return (
    <AppText variant="caption" isCentered>
      {items.some((item) => item.status === 'failed')
        ? 'Retry or remove what did not upload.'
        : waitingMessage}
    </AppText>
  );
}

export default function SubmitFooter({ draft, submission }) {
  const { uploads, submitError } = draft;
  if (!draft.isEditing) {
    const isReturned = submission.status === 'returned';
    return (
      <Button
        variant={isReturned ? 'primary' : 'secondary'}
        label={isReturned ? 'Revise my work' : 'Change files'}
        onPress={draft.startEditing}
      />
    );
  }

  async function handleCancel() {
    const hasNewFiles = uploads.items.some((item) => item.storeKey);
    const canDiscard =
      !hasNewFiles ||
      (await confirmAction({
        title: 'Discard the new files?',
        message: 'Your earlier submission stays as it is.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canDiscard) await draft.discard();
  }

  return (
    <>
      {submitError && (
        <Notice
          tone="danger"
          message={
            submitError.code === 'file_missing' ? EXPIRED_UPLOAD_MESSAGE : submitError.message
          }
        />
      )}
      <UploadHint items={uploads.items} />
      <ButtonRow>
        {submission && <Button variant="text" label="Cancel" onPress={handleCancel} />}
        <Button
          label="Submit"
          requiresNetwork
          isDisabled={uploads.items.length === 0 || !uploads.isComplete}
          isLoading={draft.isSubmitting}
          onPress={draft.submit}
        />
      </ButtonRow>
    </>
  );
}
