import {
  IoCalendarNumberOutline,
  IoDocumentTextOutline,
  IoTrendingUpOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { FeePlansPage } from './FeePlansPage';
import { FeeReportsPage } from './FeeReportsPage';
import { InvoicePage } from './InvoicePage';
import { InvoicesPage } from './InvoicesPage';
import { PaymentsPage } from './PaymentsPage';
import { StudentFeesCard } from './StudentFeesCard';

/** Side bar links, as `{ to, label, icon }`. */
export const navigationLinks = [
  { to: '/fees/invoices', label: 'Invoices', icon: IoDocumentTextOutline },
  { to: '/fees/payments', label: 'Payments', icon: IoWalletOutline },
  { to: '/fees/plans', label: 'Fee plans', icon: IoCalendarNumberOutline },
  { to: '/fees/reports', label: 'Fee reports', icon: IoTrendingUpOutline },
];

/** react-router route objects, as `{ path, Component }`. */
export const routes = [
  { path: 'fees/invoices', Component: InvoicesPage },
  { path: 'fees/invoices/:invoiceId', Component: InvoicePage },
  { path: 'fees/payments', Component: PaymentsPage },
  { path: 'fees/plans', Component: FeePlansPage },
  { path: 'fees/reports', Component: FeeReportsPage },
];

/** Components shown on a student's page. Each receives `{ student }`. */
export const studentCards = [StudentFeesCard];
