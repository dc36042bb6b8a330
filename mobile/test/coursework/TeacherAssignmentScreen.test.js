import { screen } from '@testing-library/react-native';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { assignment } from './records';

function renderAssignment(counts) {
  return renderApp({
    user: teacher,
    path: `assignments/${assignment.id}`,
    routes: { 'GET /assignments/:id': { ...assignment, counts }, 'DELETE /assignments/:id': {} },
  });
}

test('offers no deletion once work is submitted', async () => {
  await renderAssignment(assignment.counts);
  await screen.findByText(assignment.instructions);
  expect(screen.queryByText('Delete assignment')).toBeNull();
});

test('deletes an unused assignment after confirmation', async () => {
  const { server } = await renderAssignment({ ...assignment.counts, missing: 2, ungraded: 0 });

  await pressButton('Delete assignment');
  await pressButton('Delete');

  await screen.findByText('Assignment deleted');
  expect(server.getRequests('DELETE /assignments/:id')).toHaveLength(1);
});
