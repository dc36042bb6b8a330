import { formatBatchName } from '@frontbench/rules/batches';
import { MOVE_FEE_LABELS, moveSchema } from '@frontbench/rules/office';
import { useWatch } from 'react-hook-form';
import { moveStudent } from '../../api/batches';
import { useApiQuery } from '../../api/hooks';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { BatchPicker } from '../../components/forms/BatchPicker';
import { useFieldError } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { QueryState } from '../../components/QueryState';
import { PriceList } from '../fees/components/PriceList';
import { useFormatMoney } from '../fees/components/useFormatMoney';

function FeeChoice({ batch, totals: { billedMinor, newFeeMinor, creditMinor } }) {
  const formatMoney = useFormatMoney();
  const appliedMinor = useWatch({ name: 'fees' }) === 'credit' ? creditMinor : 0;
  const rows = [
    { label: 'Fees of the new batch', value: formatMoney(newFeeMinor) },
    appliedMinor > 0 && { label: 'Already billed', value: formatMoney(-appliedMinor) },
    {
      label: 'To bill, before scholarship and tax',
      value: formatMoney(newFeeMinor - appliedMinor),
    },
  ];
  return (
    <>
      {billedMinor > 0 && (
        <SelectField
          name="fees"
          label="Fees"
          hint={`${formatMoney(billedMinor)} was billed in ${batch.name}. What is unpaid of it stays due.`}
          options={MOVE_FEE_LABELS}
        />
      )}
      {newFeeMinor > 0 && <PriceList rows={rows.filter(Boolean)} />}
    </>
  );
}

function FeePreview({ batch, student }) {
  const batchId = useWatch({ name: 'batchId' });
  const query = useApiQuery(`/batches/${batch.id}/students/${student.id}/move`, {
    params: { batchId },
    enabled: Boolean(batchId),
  });
  const batchError = useFieldError('batchId');
  if (!batchId || batchError) return null;
  return (
    <QueryState query={query}>{(totals) => <FeeChoice batch={batch} totals={totals} />}</QueryState>
  );
}

export function MoveDialog({ batch, student, onClose }) {
  return (
    <FormDialog
      title={`Move ${student.name}`}
      description={`Marks, attendance and invoices from ${formatBatchName(batch)} are kept.`}
      schema={moveSchema}
      defaultValues={{ batchId: '', fees: 'credit' }}
      save={(values) => moveStudent(batch.id, student.id, values)}
      submitLabel="Move student"
      successMessage="Student moved"
      onClose={onClose}
    >
      <BatchPicker name="batchId" label="New batch" includedIds={[batch.id]} />
      <FeePreview batch={batch} student={student} />
    </FormDialog>
  );
}
