import { loginSchema } from '@frontbench/rules/accounts';
import { useSignInWithPassword } from '../../api/auth';
import styles from '../../styles/accounts/signInStyles';
import Button from '../Button';
import SubmitButton from '../forms/SubmitButton';
import { useSchemaForm } from '../forms/useSchemaForm';
import { EmailField, PasswordField } from './fields';
import FormStep from './FormStep';

export default function EmailSignIn({ email, methodChooser, onSwitchMode }) {
  const form = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email, password: '' },
    mutation: useSignInWithPassword(),
  });
  return (
    <FormStep title="Sign in">
      {methodChooser}
      <EmailField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        hint="Added by the office? Tap Create an account to set your first password."
      />
      <Button
        variant="text"
        isCompact
        label="Forgot password?"
        style={styles.forgotButton}
        onPress={() => onSwitchMode('passwordReset', form.getValues('email'))}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        variant="secondary"
        label="Create an account"
        onPress={() => onSwitchMode('signUp', form.getValues('email'))}
      />
    </FormStep>
  );
}
