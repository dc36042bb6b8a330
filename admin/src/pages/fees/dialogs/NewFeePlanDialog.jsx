import { addMonths, formatDate } from '@frontbench/rules/dates';
import {
  buildPlanSchedule,
  MONTHLY_NOTICE_DAYS,
  PLAN_KIND_LABELS,
} from '@frontbench/rules/feePlans';
import { MAX_PLAN_INVOICE_COUNT, newFeePlanSchema } from '@frontbench/rules/fees';
import { dateField } from '@frontbench/rules/fields';
import { calculateInstalmentPrice } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { IoAdd, IoRemove } from 'react-icons/io5';
import { v4 as generateId } from 'uuid';
import { createFeePlan } from '../../../api/fees';
import { useInstitute } from '../../../api/institute';
import { Button } from '../../../components/Button';
import { FormDialog } from '../../../components/dialogs/FormDialog';
import { BatchPicker } from '../../../components/forms/BatchPicker';
import { Field, FieldRow } from '../../../components/forms/Field';
import { SelectOptions } from '../../../components/forms/SelectOptions';
import { TextField } from '../../../components/forms/TextField';
import { MoneyField, RateField } from '../components/fields';
import { PriceList } from '../components/PriceList';

const EMPTY_PLAN = {
  batchId: '',
  name: '',
  kind: 'once',
  amountMinor: 0,
  taxRateBp: 0,
  dueDates: [''],
  monthCount: 12,
};

/** Appends a date one month after the last one, or an empty one if that is not filled in. */
function appendDueDate(dueDates) {
  const { success, data: lastDate } = dateField.safeParse(dueDates.at(-1));
  return [...dueDates, success ? addMonths(lastDate, 1) : ''];
}

function KindField() {
  const { register, getValues, setValue } = useFormContext();

  function resetDueDates({ target }) {
    const firstDates = getValues('dueDates').slice(0, 1);
    setValue('dueDates', target.value === 'instalments' ? appendDueDate(firstDates) : firstDates);
  }

  return (
    <Field name="kind" label="Charged">
      {(inputProps) => (
        <select {...inputProps} {...register('kind', { onChange: resetDueDates })}>
          <SelectOptions options={PLAN_KIND_LABELS} />
        </select>
      )}
    </Field>
  );
}

function AmountFields() {
  const isMonthly = useWatch({ name: 'kind' }) === 'monthly';
  return (
    <FieldRow>
      <MoneyField name="amountMinor" label={`${isMonthly ? 'Monthly' : 'Total'} fee before tax`} />
      <RateField name="taxRateBp" label="Tax % (optional)" />
    </FieldRow>
  );
}

/** Edits one item of `dueDates`, which is a single form value so that its length can change. */
function DueDateInput({ index, label, hint }) {
  const { setValue, formState } = useFormContext();
  const dueDates = useWatch({ name: 'dueDates' });

  function handleChange({ target }) {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('dueDates', dueDates.with(index, target.value), options);
  }

  return (
    <Field name={`dueDates.${index}`} label={label} hint={hint}>
      {(inputProps) => (
        <input {...inputProps} type="date" value={dueDates[index] ?? ''} onChange={handleChange} />
      )}
    </Field>
  );
}

function ScheduleFields() {
  const { setValue } = useFormContext();
  const [kind, dueDates] = useWatch({ name: ['kind', 'dueDates'] });

  if (kind === 'once') return <DueDateInput index={0} label="Due on" />;
  if (kind === 'monthly') {
    const hint = `Later months are raised ${MONTHLY_NOTICE_DAYS} days ahead`;
    return (
      <FieldRow>
        <DueDateInput index={0} label="First month due on" hint={hint} />
        <TextField name="monthCount" label="Number of months" type="number" />
      </FieldRow>
    );
  }
  return (
    <>
      <FieldRow>
        {dueDates.map((_, index) => (
          <DueDateInput key={index} index={index} label={`Instalment ${index + 1} due on`} />
        ))}
      </FieldRow>
      <div className="actions">
        <Button
          icon={IoAdd}
          disabled={dueDates.length >= MAX_PLAN_INVOICE_COUNT}
          onClick={() => setValue('dueDates', appendDueDate(dueDates))}
        >
          Add instalment
        </Button>
        <Button
          icon={IoRemove}
          disabled={dueDates.length <= 2}
          onClick={() => setValue('dueDates', dueDates.slice(0, -1))}
        >
          Remove last
        </Button>
      </div>
    </>
  );
}

function PlanPreview() {
  const { currency } = useInstitute();
  const { success, data: plan } = newFeePlanSchema.safeParse(useWatch());
  if (!success) return null;

  const lines = buildPlanSchedule(plan, currency).map((instalment) => ({
    label: formatDate(instalment.dueDate, 'UTC'),
    ...calculateInstalmentPrice({ ...instalment, taxRateBp: plan.taxRateBp }, 0),
  }));
  const totalMinor = lines.reduce((sum, line) => sum + line.amountMinor, 0);
  const rows = [...lines, { label: 'Each student pays', amountMinor: totalMinor }].map(
    ({ label, amountMinor }) => ({ label, value: formatMoney(amountMinor, currency) }),
  );
  return (
    <div className="plan-preview">
      <PriceList rows={rows} />
    </div>
  );
}

export function NewFeePlanDialog({ onClose }) {
  const [id] = useState(generateId);
  return (
    <FormDialog
      title="New fee plan"
      description="It invoices everyone in the batch now, and anyone who joins later."
      schema={newFeePlanSchema}
      defaultValues={{ ...EMPTY_PLAN, id }}
      save={createFeePlan}
      submitLabel="Create and raise invoices"
      successMessage="Fee plan created"
      onClose={onClose}
    >
      <BatchPicker name="batchId" label="Batch" />
      <FieldRow>
        <TextField name="name" label="Name on invoices" />
        <KindField />
      </FieldRow>
      <AmountFields />
      <ScheduleFields />
      <PlanPreview />
    </FormDialog>
  );
}
