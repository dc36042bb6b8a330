import { emailSchema, passwordResetSchema } from '@frontbench/rules/accounts';
import { useState } from 'react';
import { requestPasswordReset, resetPassword } from '../../api/auth';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';

export function PasswordResetCard({ onBack }) {
  const [email, setEmail] = useState(null);

  if (email === null) {
    return (
      <Card
        key="request"
        title="Set a new password"
        subtitle="We will e-mail you a six-digit code."
      >
        <Form
          schema={emailSchema}
          defaultValues={{ email: '' }}
          save={requestPasswordReset}
          onSaved={(reply, values) => setEmail(values.email)}
          submitLabel="Send code"
        >
          <TextField name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
        </Form>
        <Button variant="text" onClick={onBack}>
          Back to sign in
        </Button>
      </Card>
    );
  }

  return (
    <Card
      key="verify"
      title="Check your e-mail"
      subtitle={`If ${email} has an account, a code is on its way.`}
    >
      <Form
        schema={passwordResetSchema}
        defaultValues={{ email, code: '', password: '' }}
        save={resetPassword}
        submitLabel="Save and sign in"
      >
        <TextField
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <TextField
          name="password"
          label="New password"
          type="password"
          autoComplete="new-password"
        />
      </Form>
      <Button variant="text" onClick={() => setEmail(null)}>
        Ask for another code
      </Button>
    </Card>
  );
}
