import { newProfileSchema, phoneSchema } from '@frontbench/rules/accounts';
import { useState } from 'react';
import { useRequestPhoneCode, useSignInWithPhone } from '../../api/auth';
import SubmitButton from '../forms/SubmitButton';
import { useSchemaForm } from '../forms/useSchemaForm';
import CodeStep from './CodeStep';
import { NameField, PhoneField, RoleField } from './fields';
import FormStep from './FormStep';
import { useCodeRequest } from './useCodeRequest';

function NewProfileStep({ phone, code, onBack }) {
  const form = useSchemaForm({
    schema: newProfileSchema,
    defaultValues: { name: '', role: null },
    mutation: useSignInWithPhone({ phone, code }),
  });
  return (
    <FormStep
      title="Tell us who you are"
      description="Your number is confirmed. Use the name that the institute knows you by."
      backLabel="Back"
      onBack={onBack}
    >
      <NameField form={form} />
      <RoleField form={form} />
      <SubmitButton form={form} label="Create account" />
    </FormStep>
  );
}

export default function PhoneSignIn({ methodChooser }) {
  const [verifiedCode, setVerifiedCode] = useState(null);
  const codeRequest = useCodeRequest({
    schema: phoneSchema,
    defaultValues: { phone: '' },
    mutation: useRequestPhoneCode(),
  });
  const { form, sentValues } = codeRequest;
  const signIn = useSignInWithPhone(sentValues);

  if (verifiedCode) {
    return (
      <NewProfileStep
        phone={sentValues.phone}
        code={verifiedCode}
        onBack={() => setVerifiedCode(null)}
      />
    );
  }
  if (sentValues) {
    return (
      <CodeStep
        codeRequest={codeRequest}
        mutation={signIn}
        submitLabel="Continue"
        onSaved={({ isProfileRequired }, { code }) => isProfileRequired && setVerifiedCode(code)}
      />
    );
  }
  return (
    <FormStep title="Sign in">
      {methodChooser}
      <PhoneField
        form={form}
        hint="We send you a code by SMS. New here? The same code creates your account."
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Send code" />
    </FormStep>
  );
}
