import { isUnpaid } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { View } from 'react-native';
import { useStudentInvoices } from '../../api/fees';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import styles from '../../styles/fees/invoiceStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Card from '../Card';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import Notice from '../Notice';
import PagedList from '../PagedList';
import { hasUsableData } from '../QueryState';
import Section from '../Section';
import AmountRows from './AmountRows';
import DueInvoiceCard from './DueInvoiceCard';
import InvoiceBadge from './InvoiceBadge';

function InvoiceRow({ invoice }) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      icon={invoice.paymentId ? 'receipt-outline' : 'document-text-outline'}
      iconTone={isUnpaid(invoice) ? 'warning' : 'success'}
      title={invoice.description}
      titleLineCount={5}
      onPress={() => openScreen('Invoice', { invoiceId: invoice.id })}
    >
      <View style={[layout.spreadRow, styles.rowFooter]}>
        <AppText variant="caption">{formatMoney(invoice.amountMinor, invoice.currency)}</AppText>
        <InvoiceBadge invoice={invoice} />
      </View>
    </ListRow>
  );
}

function TotalsCard({ page: { outstandingMinor, overdueMinor }, currency }) {
  const rows = [
    { label: 'Overdue', amountMinor: overdueMinor },
    { label: 'Total left to pay', amountMinor: outstandingMinor },
  ]
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ label, amountMinor }) => ({ label, value: formatMoney(amountMinor, currency) }));
  return (
    <Card>
      <AmountRows rows={rows} />
    </Card>
  );
}

function FeesSummary({ page }) {
  const unpaidInvoices = page.items.filter(isUnpaid);
  return (
    <>
      {unpaidInvoices.length > 0 ? (
        <DueInvoiceCard invoice={unpaidInvoices[0]} />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message="Nothing to pay right now."
        />
      )}
      {unpaidInvoices.length > 1 && (
        <TotalsCard page={page} currency={unpaidInvoices[0].currency} />
      )}
      <Section title="Invoices and receipts" />
    </>
  );
}

export default function InvoiceList({ studentId }) {
  const query = useStudentInvoices(studentId);
  const hasInvoices = hasUsableData(query) && query.data.items.length > 0;
  return (
    <PagedList
      query={query}
      header={hasInvoices && <FeesSummary page={query.data} />}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title="No fees yet"
          message="When the office raises an invoice, you can pay it here and keep the receipt."
        />
      }
    />
  );
}
