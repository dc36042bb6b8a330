import '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { resolveNotificationTarget } from '../../src/navigation/registry';
import { parent, student, teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { assignment, doubt, submission } from './records';

const routes = {
  'GET /assignments/:id': assignment,
  'GET /submissions/:id': submission,
  'GET /doubts/:id': doubt,
};

test.each([
  { user: student, type: 'assignment', expectedText: assignment.instructions },
  { user: teacher, type: 'submission', expectedText: submission.studentName },
  { user: student, type: 'doubt', expectedText: doubt.note },
  { user: teacher, type: 'doubt', expectedText: doubt.note },
])('target $type opens its screen for a $user.role', async ({ user, type, expectedText }) => {
  const { notifier } = await renderApp({ user, routes });

  await notifier.fireNotification({
    id: 'notification-1',
    title: 'Update',
    showsAlert: true,
    target: { type, id: 'record-1' },
  });
  await pressButton('Update', 'alert');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a grade notification resolves to the parent’s home for that child', () => {
  const target = { type: 'studentAssignments', id: student.id };
  expect(resolveNotificationTarget(target, parent)).toEqual([
    'ParentHome',
    { studentId: student.id },
  ]);
});
