import { screen } from '@testing-library/react-native';
import { parent, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';

test.each([
  { user: student, type: 'test', expectedTitle: 'Test' },
  { user: student, type: 'testResult', expectedTitle: 'Result' },
  { user: teacher, type: 'test', expectedTitle: 'Test' },
  { user: parent, type: 'performance', expectedTitle: 'Performance' },
])('a $type alert opens $expectedTitle for a $user.role', async ({ user, type, expectedTitle }) => {
  const { notifier } = await renderApp({ user, path: 'notifications' });
  const alert = { id: 'alert-1', title: 'Weekly mock', showsAlert: true };
  await notifier.fireNotification({ ...alert, target: { type, id: 'record-1' } });
  await pressButton(/Weekly mock/, 'alert');
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});
