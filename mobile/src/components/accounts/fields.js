import { MIN_PASSWORD_LENGTH } from '@frontbench/rules/accounts';
import { FAMILY_ROLES, ROLE_LABELS } from '@frontbench/rules/roles';
import { useState } from 'react';
import Button from '../Button';
import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';

const ROLE_OPTIONS = FAMILY_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export function PhoneField(fieldProps) {
  return (
    <TextField
      name="phone"
      label="Phone number"
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="E-mail address"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ form, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      form={form}
      name="password"
      label="Password"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      trailing={
        <Button
          variant="text"
          isCompact
          label={isVisible ? 'Hide' : 'Show'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

export function CurrentPasswordField({ form }) {
  return (
    <PasswordField
      form={form}
      name="currentPassword"
      label="Current password"
      hint="Forgot it? Sign out, then choose “Forgot password?”."
    />
  );
}

export function NewPasswordField({ form, label = 'New password' }) {
  return (
    <PasswordField
      form={form}
      label={label}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
    />
  );
}

export function NameField({ form }) {
  return (
    <TextField
      form={form}
      name="name"
      label="Full name"
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function RoleField({ form }) {
  return (
    <ChoiceField
      form={form}
      name="role"
      label="I am a"
      hint="Teachers are added by the office."
      options={ROLE_OPTIONS}
    />
  );
}
