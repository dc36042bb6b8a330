import { useInstitute } from '../../api/institute';
import { AppLink } from '../../components/AppLink';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';

export function AppCard() {
  const { hasPhoneSignIn, hasOnlinePayments } = useInstitute();
  const details = {
    'Link to share': <AppLink />,
    'People sign in': hasPhoneSignIn ? 'By SMS or e-mail' : 'By e-mail only',
    'Fees are paid': hasOnlinePayments ? 'Online or at the office' : 'At the office only',
  };
  return (
    <Card
      title="The app"
      subtitle="For students, parents and teachers. Whoever runs your server sets up SMS and online payments."
    >
      <DetailList details={details} />
    </Card>
  );
}
