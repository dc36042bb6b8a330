import { render } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { createMemoryRouter } from 'react-router';
import { createMemoryServer } from '../../../mobile/test/support/memoryServer';
import { client } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { useSessionStore } from '../../src/api/sessionStore';
import { App } from '../../src/App';
import { routes } from '../../src/routes';

export { dropConnection, failWith, toPage } from '../../../mobile/test/support/memoryServer';

export const institute = {
  name: 'Aravali Academy',
  logoUrl: null,
  address: '14 Station Road, Kota',
  taxNumber: '',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  phoneCountry: 'IN',
  configuredAt: '2027-01-01T00:00:00Z',
  hasPhoneSignIn: true,
  hasOnlinePayments: true,
  paymentRetentionYears: 8,
};

export const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const admin = { id: createId(999), role: 'admin', name: 'Farida Sheikh' };

/** Renders the whole site at `path`, against an in-memory server with `serverRoutes`. */
export function renderSite(path, serverRoutes = {}, { isSignedIn = true } = {}) {
  const server = createMemoryServer({
    'GET /institute': institute,
    'GET /me': admin,
    ...serverRoutes,
  });
  client.defaults.baseURL = 'https://learn.test.example';
  client.defaults.adapter = server.adapter;
  queryClient.clear();
  useSessionStore.setState({ token: isSignedIn ? 'test-token' : null });

  const router = createMemoryRouter(routes, { initialEntries: [path] });
  render(<App router={router} />);
  return { server, router, user: userEvent.setup() };
}
