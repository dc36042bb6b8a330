import { isUnpaid } from '@frontbench/rules/invoices';
import { formatMoney } from '@frontbench/rules/money';
import { View } from 'react-native';
import { useStudentInvoices } from '../../api/fees';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import styles from '../../styles/fees/invoiceStyles';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import Notice from '../Notice';
import PagedList from '../PagedList';
import { hasUsableData } from '../QueryState';
import Section from '../Section';
import StatTiles from '../StatTiles';
import DueInvoiceCard from './DueInvoiceCard';
import InvoiceBadge from './InvoiceBadge';

function InvoiceRow({ invoice }) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      icon={invoice.paymentId ? 'receipt-outline' : 'document-text-outline'}
      iconTone={isUnpaid(invoice) ? 'warning' : 'success'}
      title={invoice.description}
      onPress={() => openScreen('Invoice', { invoiceId: invoice.id })}
    >
      <View style={[layout.spreadRow, styles.rowFooter]}>
        <AppText variant="caption">{formatMoney(invoice.amountMinor, invoice.currency)}</AppText>
        <InvoiceBadge invoice={invoice} />
      </View>
    </ListRow>
  );
}

function FeesSummary({ page: { items, outstandingMinor, overdueMinor } }) {
  const unpaidInvoices = items.filter(isUnpaid);
  const [{ currency }] = items;
  const stats = [
    { label: 'Overdue', value: formatMoney(overdueMinor, currency) },
    { label: 'Left to pay', value: formatMoney(outstandingMinor, currency) },
  ];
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
      {unpaidInvoices.length > 1 && <StatTiles stats={stats} />}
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
