import { voidInvoicesDueAfterRemoval } from '../../../api/fees';
import { useApiQuery } from '../../../api/hooks';
import { ConfirmButton } from '../../../components/dialogs/ConfirmButton';
import { Notice } from '../../../components/Notice';
import { useFormatMoney } from './useFormatMoney';

/** Offers to void the invoices that fall due after the student left their batch. */
export function FormerBatchNotice({ student }) {
  const formatMoney = useFormatMoney();
  const { data: totals } = useApiQuery(`/students/${student.id}/invoices`, {
    params: { limit: 1 },
  });
  if (!totals?.dueAfterRemovalMinor) return null;

  const amount = formatMoney(totals.dueAfterRemovalMinor);
  const confirmation = {
    title: `Void invoices for ${amount}?`,
    message: `What was due before ${student.name} left stays due. This cannot be undone, and adding them to the batch again does not bring these invoices back.`,
    confirmLabel: 'Void invoices',
    action: () => voidInvoicesDueAfterRemoval(student.id),
    successMessage: 'Invoices voided',
  };
  const voidButton = (
    <ConfirmButton variant="text" confirmation={confirmation}>
      Void
    </ConfirmButton>
  );
  return <Notice action={voidButton}>{amount} falls due after they left the batch.</Notice>;
}
