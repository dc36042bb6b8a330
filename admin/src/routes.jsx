import { SiteRoot } from './layout/SiteRoot';
import { AnnouncementsPage } from './pages/announcements/AnnouncementsPage';
import { AuditLogPage } from './pages/AuditLogPage';
import { BatchesPage } from './pages/batches/BatchesPage';
import { BatchPage } from './pages/batches/BatchPage';
import { CoursesPage } from './pages/courses/CoursesPage';
import { CrashPage } from './pages/CrashPage';
import { DeletionRequestsPage } from './pages/DeletionRequestsPage';
import { FeePlansPage } from './pages/fees/FeePlansPage';
import { FeeReportsPage } from './pages/fees/FeeReportsPage';
import { InvoicePage } from './pages/fees/InvoicePage';
import { InvoicesPage } from './pages/fees/InvoicesPage';
import { PaymentsPage } from './pages/fees/PaymentsPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { PeoplePage } from './pages/people/PeoplePage';
import { PersonPage } from './pages/people/PersonPage';
import { RosterImportPage } from './pages/roster/RosterImportPage';
import { SettingsPage } from './pages/settings/SettingsPage';

export const routes = [
  {
    Component: SiteRoot,
    ErrorBoundary: CrashPage,
    children: [
      { index: true, Component: OverviewPage },
      { path: 'people', Component: PeoplePage },
      { path: 'people/:personId', Component: PersonPage },
      { path: 'roster-import', Component: RosterImportPage },
      { path: 'courses', Component: CoursesPage },
      { path: 'batches', Component: BatchesPage },
      { path: 'batches/:batchId', Component: BatchPage },
      { path: 'announcements', Component: AnnouncementsPage },
      { path: 'fees/invoices', Component: InvoicesPage },
      { path: 'fees/invoices/:invoiceId', Component: InvoicePage },
      { path: 'fees/payments', Component: PaymentsPage },
      { path: 'fees/plans', Component: FeePlansPage },
      { path: 'fees/reports', Component: FeeReportsPage },
      { path: 'deletion-requests', Component: DeletionRequestsPage },
      { path: 'audit-log', Component: AuditLogPage },
      { path: 'settings', Component: SettingsPage },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
