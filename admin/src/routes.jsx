import { LoadingState } from './components/QueryState';
import { CrashPage } from './pages/CrashPage';
import * as fees from './pages/fees';
import { NotFoundPage } from './pages/NotFoundPage';
import { SiteRoot } from './layout/SiteRoot';

export const routes = [
  {
    Component: SiteRoot,
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingState,
    children: [...fees.routes, { path: '*', Component: NotFoundPage }],
  },
];
