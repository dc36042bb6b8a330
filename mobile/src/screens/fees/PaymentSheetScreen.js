import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  PAYMENT_POLL_INTERVAL_MS,
  useCancelPayment,
  useInvoice,
  usePaymentSession,
} from '../../api/fees';
import { confirmAction } from '../../components/confirmAction';
import Screen from '../../components/Screen';
import PaymentPage from '../../device/PaymentPage';

/** Also finishes when the payment ends elsewhere, as in a UPI app or on a parent's phone. */
function OpenPayment({ invoiceId, session, onFinish }) {
  const query = useInvoice(invoiceId, { refetchInterval: PAYMENT_POLL_INTERVAL_MS });
  const hasEnded = query.isFetchedAfterMount && query.isSuccess && !query.data.hasOpenPayment;
  useEffect(() => {
    if (hasEnded) onFinish();
  }, [hasEnded, onFinish]);
  return <PaymentPage {...session} onReturn={() => query.refetch().then(onFinish)} />;
}

export default function PaymentSheetScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const sessionQuery = usePaymentSession(invoiceId);
  const cancelPayment = useCancelPayment(invoiceId);
  const [isFinished, setIsFinished] = useState(false);

  // The invoice screen shows the server's result, or why the invoice cannot be paid.
  const showsInvoice = isFinished || sessionQuery.error?.status === 409;

  usePreventRemove(sessionQuery.isSuccess && !showsInvoice, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: 'Cancel this payment?',
      message:
        'The fee stays due. If money has already left your account, you will still get a receipt.',
      confirmLabel: 'Cancel payment',
      cancelLabel: 'Keep paying',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancelPayment.mutate();
    navigation.dispatch(data.action);
  });

  // This effect follows usePreventRemove, so that the guard is already lifted when it runs.
  useEffect(() => {
    if (showsInvoice) navigation.popTo('Invoice', { invoiceId });
  }, [showsInvoice, navigation, invoiceId]);

  return (
    <Screen title="Pay fees" backIcon="close" isScrollable={false} query={sessionQuery}>
      {(session) => (
        <OpenPayment invoiceId={invoiceId} session={session} onFinish={() => setIsFinished(true)} />
      )}
    </Screen>
  );
}
