import { getErasureTime } from '@frontbench/rules/accounts';
import { useIsOnline } from '../../api/hooks';
import { useRequestDeletion, useWithdrawDeletion } from '../../api/profile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/accounts/profileStyles';
import Button from '../Button';
import { confirmAction } from '../confirmAction';
import ListRow from '../ListRow';

export default function DeletionRow() {
  const { deletionRequestedAt } = useUser();
  const { formatDate } = useDateFormat();
  const isOnline = useIsOnline();
  const requestDeletion = useRequestDeletion();
  const withdrawDeletion = useWithdrawDeletion();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your data?',
      message:
        `Your account, doubts, messages, submissions and files will be deleted for good by ${formatDate(getErasureTime(new Date()))}. ` +
        'The office may do it sooner. Until then you can withdraw the request. Payment records are kept as the law requires.',
      confirmLabel: 'Request deletion',
      isDestructive: true,
    });
    if (isConfirmed) requestDeletion.mutate();
  }

  if (!deletionRequestedAt) {
    return (
      <ListRow
        icon="trash-outline"
        iconTone="danger"
        title="Request data deletion"
        hasChevron={false}
        isDisabled={!isOnline || requestDeletion.isPending}
        onPress={confirmDeletion}
      />
    );
  }
  return (
    <ListRow
      icon="hourglass-outline"
      iconTone="danger"
      title="Deletion requested"
      subtitle={`Your data will be deleted by ${formatDate(getErasureTime(deletionRequestedAt))}.`}
    >
      <Button
        variant="secondary"
        isCompact
        label="Withdraw request"
        requiresNetwork
        style={styles.rowButton}
        isLoading={withdrawDeletion.isPending}
        onPress={() => withdrawDeletion.mutate()}
      />
    </ListRow>
  );
}
