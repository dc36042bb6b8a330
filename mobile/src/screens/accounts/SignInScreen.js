import { useState } from 'react';
import { useInstitute } from '../../api/institute';
import EmailSignIn from '../../components/accounts/EmailSignIn';
import EmailSignUp from '../../components/accounts/EmailSignUp';
import PasswordReset from '../../components/accounts/PasswordReset';
import PhoneSignIn from '../../components/accounts/PhoneSignIn';
import PrivacyStatement from '../../components/accounts/PrivacyStatement';
import SignInLayout from '../../components/accounts/SignInLayout';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';

const SIGN_IN_METHODS = [
  { value: 'phone', label: 'Phone' },
  { value: 'email', label: 'E-mail' },
];

function getInitialMode(path, hasPhoneSignIn) {
  if (path?.includes('reset-password')) return 'passwordReset';
  return hasPhoneSignIn ? 'phone' : 'email';
}

function PrivacyDisclosure() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isExpanded && <PrivacyStatement />}
      <Button
        variant="text"
        label={isExpanded ? 'Hide privacy details' : 'How we protect your data'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}

/** The modes are local state instead of routes, because a route change would replace the address. */
export default function SignInScreen({ route }) {
  const { hasPhoneSignIn } = useInstitute();
  const [mode, setMode] = useState(getInitialMode(route.path, hasPhoneSignIn));
  const [email, setEmail] = useState('');
  const methodChooser = hasPhoneSignIn && (
    <ChipGroup label="Sign in with" options={SIGN_IN_METHODS} value={mode} onChange={setMode} />
  );

  function switchMode(nextMode, typedEmail) {
    setEmail(typedEmail);
    setMode(nextMode);
  }

  return (
    <SignInLayout footer={<PrivacyDisclosure />}>
      {mode === 'phone' && <PhoneSignIn methodChooser={methodChooser} />}
      {mode === 'email' && (
        <EmailSignIn email={email} methodChooser={methodChooser} onSwitchMode={switchMode} />
      )}
      {mode === 'signUp' && <EmailSignUp email={email} onBack={() => setMode('email')} />}
      {mode === 'passwordReset' && <PasswordReset email={email} onBack={() => setMode('email')} />}
    </SignInLayout>
  );
}
