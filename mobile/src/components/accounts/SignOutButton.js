import { useSignOut } from '../../api/signOut';
import { TAB_NAMES_BY_ROLE } from '../../navigation/tabs';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { hasUnsentAnswers } from '../../stores/attemptStore';
import { useUser } from '../../stores/authStore';
import Button from '../Button';
import { confirmAction } from '../confirmAction';

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message: 'Downloads and drafts will be removed from this device.',
  confirmLabel: 'Yes, sign out',
};
const UNSENT_ANSWERS_QUESTION = {
  title: 'Some test answers are not sent yet',
  message: 'They will be lost if you sign out now. Go online and they are sent by themselves.',
  confirmLabel: 'Sign out anyway',
  isDestructive: true,
};

export default function SignOutButton() {
  const [homeTabName] = TAB_NAMES_BY_ROLE[useUser().role];
  const openScreen = useOpenScreen();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const question = hasUnsentAnswers() ? UNSENT_ANSWERS_QUESTION : SIGN_OUT_QUESTION;
    if (!(await confirmAction(question))) return;
    // The next user of this browser lands on the address that is open at sign-out.
    openScreen(homeTabName);
    signOut.mutate();
  }

  return (
    <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={confirmSignOut} />
  );
}
