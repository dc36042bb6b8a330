import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import RemoveLinkButton from './RemoveLinkButton';

const QUESTION = {
  title: 'Withdraw this request?',
  message: 'You will need a new code to ask again.',
  confirmLabel: 'Withdraw',
};

/** A parent's view of a link that the student has yet to approve. */
export default function PendingLinkCard({ link }) {
  return (
    <Card>
      <Badge tone="warning" icon="time-outline" label={`Code ${link.inviteCode}`} />
      <AppText variant="heading">Waiting for your child to approve</AppText>
      <AppText>Ask them to open Profile, then Linked parents, and tap Approve.</AppText>
      <RemoveLinkButton linkId={link.id} label="Withdraw request" question={QUESTION} />
    </Card>
  );
}
