import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from '@frontbench/rules/accounts';
import { SECOND_MS } from '@frontbench/rules/dates';
import { useNow } from '../../hooks/useNow';
import styles from '../../styles/accounts/signInStyles';
import Button from '../Button';
import SubmitButton from '../forms/SubmitButton';
import TextField from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { showErrorToast, showSuccessToast } from '../toasts';
import FormStep from './FormStep';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ codeRequest: { mutation, sentValues } }) {
  const elapsedMs = Math.max(useNow(SECOND_MS) - mutation.submittedAt, 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(elapsedMs / SECOND_MS);

  function resendCode() {
    mutation.mutate(sentValues, {
      onSuccess: () => showSuccessToast('New code sent'),
      onError: (error) => showErrorToast(error.message),
    });
  }

  return (
    <Button
      variant="secondary"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      requiresNetwork
      isDisabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}

/** Submits the code of `codeRequest` to `mutation`. `renderFields(form)` adds fields of `schema`. */
export default function CodeStep({
  codeRequest,
  schema = codeSchema,
  mutation,
  submitLabel,
  renderFields,
  onSaved,
}) {
  const form = useSchemaForm({ schema, defaultValues: { code: '' }, mutation, onSaved });
  const { phone, email } = codeRequest.sentValues;
  const source = phone ? `your SMS on ${phone}` : `the inbox of ${email}`;
  return (
    <FormStep
      title="Enter your code"
      description={`Check ${source}. The code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      backLabel={phone ? 'Change number' : 'Change e-mail address'}
      onBack={codeRequest.returnToForm}
    >
      <TextField
        form={form}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
        onSubmitEditing={form.submit}
      />
      {renderFields?.(form)}
      <SubmitButton form={form} label={submitLabel} />
      <ResendButton codeRequest={codeRequest} />
    </FormStep>
  );
}
