import { AccessibilityInfo } from 'react-native';
import { failWith } from '../support/memoryServer';
import { student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';

async function saveName(name, reply) {
  await renderApp({ user: student, path: 'profile/edit', routes: { 'PATCH /me': reply } });
  await typeInto('Full name', name);
  await pressButton('Save');
}

test('announces the error of a field', async () => {
  await saveName('');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('announces a failed save', async () => {
  await saveName('Asha V', failWith(503, 'The server is busy.'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The server is busy.');
});

test('announces a toast', async () => {
  await saveName('Asha V', student);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name saved');
});
