import { formatMoney } from '@frontbench/rules/money';
import { View } from 'react-native';
import { useInstitute } from '../../api/institute';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import InvoiceBadge from './InvoiceBadge';

function PayAction({ invoice }) {
  const { hasOnlinePayments } = useInstitute();
  const openScreen = useOpenScreen();

  if (invoice.status === 'processing') {
    return (
      <Notice
        icon="time-outline"
        message="The bank is confirming your payment. Do not pay again: this updates by itself."
      />
    );
  }
  if (!hasOnlinePayments) {
    return <Notice icon="business-outline" message="Please pay at the office." />;
  }
  return (
    <Button
      label={invoice.status === 'failed' ? 'Retry payment' : 'Pay'}
      requiresNetwork
      onPress={() => openScreen('PaymentSheet', { invoiceId: invoice.id })}
    />
  );
}

/** An unpaid invoice with its Pay button. */
export default function DueInvoiceCard({ invoice }) {
  return (
    <Card tone="cream">
      <View>
        <View style={layout.spreadRow}>
          <AppText variant="caption" style={layout.shrink}>
            {invoice.description}
          </AppText>
          <InvoiceBadge invoice={invoice} />
        </View>
        <AppText variant="display" maxFontSizeMultiplier={1.3}>
          {formatMoney(invoice.amountMinor, invoice.currency)}
        </AppText>
      </View>
      {invoice.status === 'failed' && (
        <Notice tone="danger" message={invoice.statusReason ?? 'The payment did not go through.'} />
      )}
      <PayAction invoice={invoice} />
    </Card>
  );
}
