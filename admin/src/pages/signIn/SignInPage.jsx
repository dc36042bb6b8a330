import { loginSchema } from '@frontbench/rules/accounts';
import { useState } from 'react';
import { signIn } from '../../api/auth';
import { useInstitute } from '../../api/institute';
import { AppLink } from '../../components/AppLink';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { InstituteLogo } from '../../components/InstituteLogo';
import '../../css/signIn.css';
import { PasswordResetCard } from './PasswordResetCard';

export function SignInPage() {
  const institute = useInstitute();
  const [isResettingPassword, setIsResettingPassword] = useState(false);

  return (
    <main className="sign-in">
      <title>{`Sign in · ${institute.name}`}</title>
      <div className="sign-in-brand">
        <InstituteLogo />
        <h1>{institute.name}</h1>
        <p>Office</p>
      </div>
      {isResettingPassword ? (
        <PasswordResetCard onBack={() => setIsResettingPassword(false)} />
      ) : (
        <Card
          title="Sign in"
          subtitle={
            <>
              Not from the office? <AppLink>Open the app</AppLink>
            </>
          }
        >
          <Form
            schema={loginSchema}
            defaultValues={{ email: '', password: '' }}
            save={signIn}
            submitLabel="Sign in"
          >
            <TextField name="email" label="E-mail" type="email" autoComplete="username" autoFocus />
            <TextField
              name="password"
              label="Password"
              type="password"
              autoComplete="current-password"
            />
          </Form>
          <Button variant="text" onClick={() => setIsResettingPassword(true)}>
            Set or reset your password
          </Button>
        </Card>
      )}
    </main>
  );
}
