import { emailChangeSchema, phoneChangeSchema } from '@frontbench/rules/accounts';
import { useChangeContact, useRequestContactCode } from '../../api/profile';
import CodeStep from '../../components/accounts/CodeStep';
import { CurrentPasswordField, EmailField, PhoneField } from '../../components/accounts/fields';
import FormStep from '../../components/accounts/FormStep';
import { useCodeRequest } from '../../components/accounts/useCodeRequest';
import SubmitButton from '../../components/forms/SubmitButton';
import Screen from '../../components/Screen';
import { useUser } from '../../stores/authStore';

const CHANNELS = {
  phone: { title: 'Phone number', schema: phoneChangeSchema, Field: PhoneField },
  email: { title: 'E-mail address', schema: emailChangeSchema, Field: EmailField },
};

export default function ChangeContactScreen({ navigation, route }) {
  const { channel } = route.params;
  const { title, schema, Field } = CHANNELS[channel];
  const user = useUser();
  const currentAddress = channel === 'phone' ? (user.formattedPhone ?? user.phone) : user.email;
  const codeRequest = useCodeRequest({
    schema,
    defaultValues: { [channel]: '', currentPassword: '' },
    mutation: useRequestContactCode(channel),
  });
  const { form, sentValues } = codeRequest;
  const changeContact = useChangeContact(channel, sentValues?.[channel]);

  return (
    <Screen title={title}>
      {sentValues ? (
        <CodeStep
          codeRequest={codeRequest}
          mutation={changeContact}
          submitLabel="Confirm"
          onSaved={() => navigation.goBack()}
        />
      ) : (
        <FormStep
          title={currentAddress ?? 'Not added yet'}
          description="You can sign in with it. Only you and the office can see it."
        >
          <Field
            form={form}
            label={`New ${title.toLowerCase()}`}
            hint="We send a code there, to check that it is yours."
            onSubmitEditing={form.submit}
          />
          {user.hasPassword && <CurrentPasswordField form={form} />}
          <SubmitButton form={form} label="Send code" />
        </FormStep>
      )}
    </Screen>
  );
}
