import { IoAdd, IoWalletOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/hooks';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/dialogs/DialogButton';
import { PagedTable } from '../../components/tables/PagedTable';
import { FormerBatchNotice } from './components/FormerBatchNotice';
import { INVOICE_COLUMNS } from './components/invoiceColumns';
import { ScholarshipButton, ScholarshipNotice } from './components/scholarship';
import { NewInvoiceDialog } from './dialogs/NewInvoiceDialog';

export function StudentFeesCard({ student }) {
  const { data: scholarship } = useApiQuery(`/students/${student.id}/scholarship`);
  const actions = (
    <>
      {scholarship && <ScholarshipButton student={student} scholarship={scholarship} />}
      <DialogButton
        icon={IoAdd}
        renderDialog={(onClose) => <NewInvoiceDialog studentId={student.id} onClose={onClose} />}
      >
        New invoice
      </DialogButton>
    </>
  );
  return (
    <Card title="Fees" actions={actions}>
      {scholarship?.rateBp > 0 && <ScholarshipNotice student={student} scholarship={scholarship} />}
      <FormerBatchNotice student={student} />
      <PagedTable
        label="Invoices"
        path={`/students/${student.id}/invoices`}
        columns={INVOICE_COLUMNS}
        empty={{
          icon: IoWalletOutline,
          title: 'No invoices yet',
          message: 'Raise one here, or create a fee plan for their batch.',
        }}
      />
    </Card>
  );
}
