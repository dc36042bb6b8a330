import { signUpDetailsSchema } from '@frontbench/rules/accounts';
import { useRequestSignUpCode, useSignUp } from '../../api/auth';
import SubmitButton from '../forms/SubmitButton';
import CodeStep from './CodeStep';
import { EmailField, NameField, NewPasswordField, RoleField } from './fields';
import FormStep from './FormStep';
import { useCodeRequest } from './useCodeRequest';

export default function EmailSignUp({ email, onBack }) {
  const codeRequest = useCodeRequest({
    schema: signUpDetailsSchema,
    defaultValues: { role: null, name: '', email, password: '' },
    mutation: useRequestSignUpCode(),
  });
  const { form, sentValues } = codeRequest;
  const signUp = useSignUp(sentValues);

  if (sentValues) {
    return <CodeStep codeRequest={codeRequest} mutation={signUp} submitLabel="Create account" />;
  }
  return (
    <FormStep title="Create an account" onBack={onBack}>
      <RoleField form={form} />
      <NameField form={form} />
      <EmailField form={form} />
      <NewPasswordField form={form} label="Password" />
      <SubmitButton form={form} label="Send code" />
    </FormStep>
  );
}
