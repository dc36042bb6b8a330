import { isPayable, isUnpaid } from '@frontbench/rules/invoices';
import { listPriceRows } from '@frontbench/rules/receipts';
import { View } from 'react-native';
import { useCancelPayment, useInvoice } from '../../api/fees';
import Button from '../../components/Button';
import Card from '../../components/Card';
import AmountRows from '../../components/fees/AmountRows';
import DetailRows from '../../components/fees/DetailRows';
import DueInvoiceCard from '../../components/fees/DueInvoiceCard';
import PaymentReceipt from '../../components/fees/PaymentReceipt';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import styles from '../../styles/fees/invoiceStyles';

function OpenPaymentNotice({ invoiceId }) {
  const { mutate, isPending } = useCancelPayment(invoiceId);
  const cancelButton = (
    <Button
      variant="text"
      label="Cancel it"
      isCompact
      requiresNetwork
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
  return (
    <Notice message="A payment has been started. Tap Pay to finish it." action={cancelButton} />
  );
}

function InvoiceSummary({ invoice }) {
  const { formatDate } = useDateFormat();
  const details = [
    { label: 'Student', value: invoice.studentName },
    { label: 'Due on', value: formatDate(invoice.dueAt) },
  ];
  return (
    <>
      {isUnpaid(invoice) && <DueInvoiceCard invoice={invoice} />}
      {isPayable(invoice) && invoice.hasOpenPayment && <OpenPaymentNotice invoiceId={invoice.id} />}
      {invoice.status === 'waived' && <Notice tone="success" message="There is nothing to pay." />}
      {invoice.status === 'void' && (
        <Notice
          tone="neutral"
          message={`The office cancelled this invoice: ${invoice.statusReason}`}
        />
      )}
      <Card>
        <AmountRows rows={listPriceRows(invoice, 'Total')} />
        <View style={styles.divider} />
        <DetailRows details={details} />
      </Card>
    </>
  );
}

export default function InvoiceScreen({ route }) {
  const query = useInvoice(route.params.invoiceId);
  // The gateway appends `status` when it returns a browser here. The cached invoice is then outdated.
  if (route.params.status && query.isFetching && !query.isFetchedAfterMount) {
    return (
      <Screen title="Checking your payment">
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen title={query.data?.paymentId ? 'Receipt' : 'Invoice'} query={query}>
      {(invoice) => (
        <>
          {!invoice.paymentId && <InvoiceSummary invoice={invoice} />}
          {invoice.payments.map((payment) => (
            <PaymentReceipt
              key={payment.id}
              payment={payment}
              isExtra={payment.id !== invoice.paymentId}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
