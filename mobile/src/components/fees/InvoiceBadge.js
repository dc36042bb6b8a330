import { describeInvoiceStatus } from '@frontbench/rules/invoices';
import { useInstitute } from '../../api/institute';
import Badge from '../Badge';

export default function InvoiceBadge({ invoice }) {
  const { timeZone } = useInstitute();
  return <Badge {...describeInvoiceStatus(invoice, timeZone, new Date())} />;
}
