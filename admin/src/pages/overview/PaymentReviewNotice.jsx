import { useApiQuery } from '../../api/hooks';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';

export function PaymentReviewNotice() {
  const { data: payments } = useApiQuery('/payments', {
    params: { needsDecision: true, limit: 1 },
  });
  if (!payments?.items.length) return null;
  const reviewLink = (
    <LinkButton variant="text" to="/fees/payments">
      Review payments
    </LinkButton>
  );
  return <Notice action={reviewLink}>Money has arrived that needs your decision.</Notice>;
}
