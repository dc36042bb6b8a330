import { ROLES } from '@frontbench/rules/roles';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SCREEN_NAMES_BY_TAB } from '../../src/navigation/activeTab';
import { getStackScreens } from '../../src/navigation/registry';
import { parent, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1280 } }));

const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

test.each([
  ['profile/devices', 'Profile', student],
  ['groups/group-1', 'Performance', student],
  ['groups/group-1', 'Batches', teacher],
  ['invoices/invoice-1', 'Fees', parent],
  ['invoices/invoice-1', 'Home', student],
  ['notifications', 'Today', teacher],
])('the address %s selects %s', async (path, tabLabel, user) => {
  await renderApp({ user, path });

  expect(await findSelectedTab(tabLabel)).toBeVisible();
});

test('a screen opened from a tab keeps that tab selected', async () => {
  await renderApp({ user: student, path: 'profile' });

  await pressButton('Fees');

  await screen.findByRole('heading', { name: 'Fees' });
  expect(await findSelectedTab('Profile')).toBeVisible();
});

test('every screen assigned to a tab is registered', () => {
  const registeredNames = ROLES.flatMap(getStackScreens).map(({ name }) => name);

  const unknownNames = Object.values(SCREEN_NAMES_BY_TAB)
    .flat()
    .filter((name) => !registeredNames.includes(name));

  expect(unknownNames).toEqual([]);
});
