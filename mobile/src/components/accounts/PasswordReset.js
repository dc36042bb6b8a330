import { emailSchema, passwordResetSchema } from '@frontbench/rules/accounts';
import { useRequestResetCode, useResetPassword } from '../../api/auth';
import SubmitButton from '../forms/SubmitButton';
import CodeStep from './CodeStep';
import { EmailField, NewPasswordField } from './fields';
import FormStep from './FormStep';
import { useCodeRequest } from './useCodeRequest';

const codeAndPasswordSchema = passwordResetSchema.omit({ email: true });

export default function PasswordReset({ email, onBack }) {
  const codeRequest = useCodeRequest({
    schema: emailSchema,
    defaultValues: { email },
    mutation: useRequestResetCode(),
  });
  const { form, sentValues } = codeRequest;
  const resetPassword = useResetPassword(sentValues);

  if (sentValues) {
    return (
      <CodeStep
        codeRequest={codeRequest}
        schema={codeAndPasswordSchema}
        mutation={resetPassword}
        submitLabel="Save and sign in"
        renderFields={(codeForm) => <NewPasswordField form={codeForm} />}
      />
    );
  }
  return (
    <FormStep
      title="Set a new password"
      description="We e-mail you a code. If the office added you, this sets your first password."
      onBack={onBack}
    >
      <EmailField form={form} onSubmitEditing={form.submit} />
      <SubmitButton form={form} label="Send code" />
    </FormStep>
  );
}
