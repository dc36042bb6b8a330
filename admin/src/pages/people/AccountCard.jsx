import { getErasureTime } from '@frontbench/rules/accounts';
import { hasSignInAddress } from '@frontbench/rules/office';
import { useApiMutation } from '../../api/hooks';
import { useInstitute } from '../../api/institute';
import { resendInvitation } from '../../api/people';
import { Button, LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { LocalTime } from '../../components/LocalTime';
import { Notice } from '../../components/Notice';
import { PhoneNumber } from '../../components/PhoneNumber';
import { AccountStatus } from './AccountStatus';

export function AccountCard({ person }) {
  const institute = useInstitute();
  const invitation = useApiMutation(() => resendInvitation(person.id), {
    successMessage: 'Invitation sent',
  });
  const details = {
    Phone: <PhoneNumber phone={person.phone} />,
    'E-mail': person.email,
    Added: <LocalTime time={person.createdAt} />,
    Status: <AccountStatus person={person} />,
  };
  return (
    <Card
      tone="cream"
      title="Account"
      actions={
        <>
          {person.isInvited && (
            <Button variant="text" isBusy={invitation.isPending} onClick={invitation.mutate}>
              Resend invitation
            </Button>
          )}
          <LinkButton variant="text" to={`/audit-log?subjectUserId=${person.id}`}>
            History
          </LinkButton>
        </>
      }
    >
      <DetailList details={details} />
      {!hasSignInAddress(person, institute) && (
        <Notice>
          {institute.hasPhoneSignIn
            ? 'They need a phone number or an e-mail address to sign in.'
            : 'They need an e-mail address to sign in, because SMS is not set up.'}
        </Notice>
      )}
      {person.deletionRequestedAt && (
        <Notice>
          They asked for their data to be deleted. It will be erased on{' '}
          <LocalTime time={getErasureTime(person.deletionRequestedAt).toISOString()} />.
        </Notice>
      )}
    </Card>
  );
}
