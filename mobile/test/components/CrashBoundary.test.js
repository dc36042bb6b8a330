import { render } from '@testing-library/react-native';
import { persistOptions } from '../../src/api/queryClient';
import CrashBoundary from '../../src/components/CrashBoundary';
import { pressButton, setOnline } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const { persister } = persistOptions;

function FailingScreen() {
  throw new Error('Rendering failed.');
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  persister.persistClient({ clientState: { queries: [] } });
  await jest.runOnlyPendingTimersAsync();
  render(
    <CrashBoundary>
      <FailingScreen />
    </CrashBoundary>,
  );
});

afterEach(() => console.error.mockRestore());

test('Restart removes the persisted query cache', async () => {
  await pressButton('Restart');

  expect(await persister.restoreClient()).toBeUndefined();
});

test('Restart keeps the persisted query cache while offline', async () => {
  await setOnline(false);

  await pressButton('Restart');

  expect(await persister.restoreClient()).toBeDefined();
});
