import { formatMoney } from '@frontbench/rules/money';
import {
  formatReceiptNumber,
  listPriceRows,
  listReceiptDetails,
  renderReceiptHtml,
} from '@frontbench/rules/receipts';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useReceipt } from '../../api/fees';
import { printHtml, shareHtmlAsPdf } from '../../device/printing';
import styles from '../../styles/fees/invoiceStyles';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import QueryState from '../QueryState';
import { showErrorToast } from '../toasts';
import AmountRows from './AmountRows';
import DetailRows from './DetailRows';

function ExportButton({ exportReceipt, ...buttonProps }) {
  const { mutate, isPending } = useMutation({
    mutationFn: exportReceipt,
    onError: () => showErrorToast('Could not prepare the receipt. Try again.'),
  });
  return (
    <Button
      variant="secondary"
      isLoading={isPending}
      onPress={() => mutate()}
      style={styles.receiptButton}
      {...buttonProps}
    />
  );
}

function ReceiptCard({ receipt }) {
  const { name, address, taxNumber } = receipt.institute;
  const title = `Receipt ${formatReceiptNumber(receipt.number)}`;
  return (
    <Card>
      <View style={styles.receiptSummary}>
        <View style={styles.receiptIcon}>
          <Icon name="checkmark" size={26} color={colors.white} />
        </View>
        <AppText variant="display" maxFontSizeMultiplier={1.3}>
          {formatMoney(receipt.amountMinor, receipt.currency)}
        </AppText>
        <AppText variant="strong" color={colors.boardLight} isCentered>
          Paid · {title}
        </AppText>
      </View>
      <View style={styles.divider} />
      <AmountRows rows={listPriceRows(receipt, 'Total paid')} />
      <View style={styles.divider} />
      <DetailRows details={listReceiptDetails(receipt)} />
      <View style={styles.divider} />
      <View>
        <AppText variant="strong">{name}</AppText>
        {Boolean(address) && <AppText variant="caption">{address}</AppText>}
        {Boolean(taxNumber) && <AppText variant="caption">Tax number {taxNumber}</AppText>}
      </View>
      <View style={layout.wrappingRow}>
        <ExportButton
          icon="print-outline"
          label={shareHtmlAsPdf ? 'Print' : 'Print or save as PDF'}
          exportReceipt={() => printHtml(renderReceiptHtml(receipt))}
        />
        {shareHtmlAsPdf && (
          <ExportButton
            icon="share-social-outline"
            label="Share"
            exportReceipt={() => shareHtmlAsPdf(renderReceiptHtml(receipt), `${title}.pdf`)}
          />
        )}
      </View>
    </Card>
  );
}

function describeRefund({ status, amountMinor }, currency) {
  const amount = formatMoney(amountMinor, currency);
  return status === 'pending' ? `A refund of ${amount} is on its way.` : `${amount} was refunded.`;
}

/** A payment's receipt, below what has happened to the money since. */
export default function PaymentReceipt({ payment, isExtra }) {
  const refunds = payment.refunds.filter(({ status }) => status !== 'failed');
  return (
    <>
      {isExtra && payment.reviewReason && (
        <Notice message="This payment was not expected. The office will check it and refund anything extra." />
      )}
      {refunds.map((refund) => (
        <Notice
          key={refund.id}
          icon="return-up-back-outline"
          message={describeRefund(refund, payment.currency)}
        />
      ))}
      <QueryState query={useReceipt(payment)}>
        {(receipt) => <ReceiptCard receipt={receipt} />}
      </QueryState>
    </>
  );
}
