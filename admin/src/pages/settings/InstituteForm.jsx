import { CURRENCIES, instituteSchema, PHONE_COUNTRIES } from '@frontbench/rules/institute';
import { useState } from 'react';
import { useBlocker } from 'react-router';
import { updateInstitute, useInstitute } from '../../api/institute';
import { DiscardDialog } from '../../components/dialogs/DiscardDialog';
import { FieldRow } from '../../components/forms/Field';
import { Form } from '../../components/forms/Form';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';

/** Maps each of `codes` to its English name, in alphabetical order. */
function buildNamedOptions(codes, type) {
  const displayNames = new Intl.DisplayNames('en', { type });
  const entries = codes.map((code) => [code, `${displayNames.of(code)} (${code})`]);
  return Object.fromEntries(entries.sort(([, first], [, second]) => first.localeCompare(second)));
}

export function InstituteForm({ timeZones, canChangeCurrency }) {
  const institute = useInstitute();
  const [isDirty, setIsDirty] = useState(false);
  const blocker = useBlocker(isDirty);
  const timeZoneOptions = Object.fromEntries(
    timeZones.map((zone) => [zone, zone.replaceAll('_', ' ')]),
  );

  return (
    <Form
      schema={instituteSchema}
      defaultValues={institute}
      save={updateInstitute}
      successMessage="Settings saved"
      onDirtyChange={setIsDirty}
    >
      <FieldRow>
        <TextField name="name" label="Name" />
        <TextField name="taxNumber" label="Tax number (optional)" />
      </FieldRow>
      <TextField name="address" label="Address" rows={2} />
      <FieldRow>
        <SelectField
          name="timeZone"
          label="Time zone"
          options={timeZoneOptions}
          hint="Every date and time is shown in this zone."
        />
        <SelectField
          name="currency"
          label="Currency"
          options={buildNamedOptions(
            canChangeCurrency ? CURRENCIES : [institute.currency],
            'currency',
          )}
          hint="Fixed once there is a fee plan or an invoice."
        />
        <SelectField
          name="phoneCountry"
          label="Phone country"
          options={buildNamedOptions(PHONE_COUNTRIES, 'region')}
          hint="For numbers typed without a country code."
        />
      </FieldRow>
      {blocker.state === 'blocked' && (
        <DiscardDialog onKeep={blocker.reset} onDiscard={blocker.proceed} />
      )}
    </Form>
  );
}
