import { passwordChangeSchema } from '@frontbench/rules/accounts';
import { useChangePassword } from '../../api/profile';
import { CurrentPasswordField, NewPasswordField } from '../../components/accounts/fields';
import FormScreen from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import Notice from '../../components/Notice';
import { useUser } from '../../stores/authStore';

export default function ChangePasswordScreen({ navigation }) {
  const { hasPassword } = useUser();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', password: '' },
    mutation: useChangePassword(),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen title={hasPassword ? 'Change password' : 'Set a password'} form={form}>
      {hasPassword && <CurrentPasswordField form={form} />}
      <NewPasswordField form={form} />
      <Notice tone="success" message="Saving signs you out on your other devices." />
    </FormScreen>
  );
}
