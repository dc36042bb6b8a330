import { useInstitute } from '../../api/institute';
import { AppLink } from '../../components/AppLink';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';

const EMAIL_INSTRUCTION = 'choose “Create an account” with their e-mail address';

export function ImportedNotice() {
  const { hasPhoneSignIn } = useInstitute();
  const instruction = hasPhoneSignIn
    ? `sign in with their phone number, or ${EMAIL_INSTRUCTION}`
    : EMAIL_INSTRUCTION;
  const action = (
    <LinkButton variant="text" to="/people?role=student">
      See the students
    </LinkButton>
  );
  return (
    <Notice tone="success" action={action}>
      The roster is imported. Ask students and parents to open <AppLink /> and {instruction}.
    </Notice>
  );
}
