import { SiteRoot } from './layout/SiteRoot';
import { AnnouncementsPage } from './pages/announcements/AnnouncementsPage';
import { AuditLogPage } from './pages/AuditLogPage';
import { BatchesPage } from './pages/batches/BatchesPage';
import { BatchPage } from './pages/batches/BatchPage';
import { CoursesPage } from './pages/courses/CoursesPage';
import { CrashPage } from './pages/CrashPage';
import { DeletionRequestsPage } from './pages/DeletionRequestsPage';
import * as fees from './pages/fees';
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
      { path: 'deletion-requests', Component: DeletionRequestsPage },
      { path: 'audit-log', Component: AuditLogPage },
      { path: 'settings', Component: SettingsPage },
      ...fees.routes,
      { path: '*', Component: NotFoundPage },
    ],
  },
];
