import '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { failWith } from '../support/memoryServer';
import { teacher } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { submission } from './records';

const GRADE_ROUTE = 'POST /submissions/:id/grade';
const firstSubmission = { ...submission, nextSubmissionId: 'submission-2' };

function renderReview(fontScale = 1) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  return renderApp({
    user: teacher,
    path: 'submissions/submission-1',
    routes: {
      'GET /submissions/submission-1': firstSubmission,
      'GET /submissions/submission-2': {
        ...submission,
        id: 'submission-2',
        studentName: 'Kabir Khan',
      },
      [GRADE_ROUTE]: firstSubmission,
    },
  });
}

test('Save and next opens the next student with an empty form', async () => {
  const { server } = await renderReview();

  await typeInto('Marks', '17.5');
  await pressButton('Save and next');

  await screen.findByText('Kabir Khan');
  expect(screen.getByLabelText('Marks')).toHaveDisplayValue('');
  expect(server.getRequests(GRADE_ROUTE)[0].body).toEqual({ marks: 17.5, comment: '', version: 1 });
});

test.each(['21', '-1', ''])('refuses marks "%s"', async (marks) => {
  const { server } = await renderReview();

  await typeInto('Marks', marks);
  await pressButton('Save and next');

  expect(await screen.findByText('Enter marks from 0 to 20.')).toBeVisible();
  expect(server.getRequests(GRADE_ROUTE)).toEqual([]);
});

test('grades a replaced submission only after showing its new pages', async () => {
  const { server } = await renderReview();
  await typeInto('Marks', '12');
  server.routes['GET /submissions/submission-1'] = { ...firstSubmission, version: 2 };
  server.routes[GRADE_ROUTE] = failWith(409, 'Changed.', { code: 'submission_replaced' });

  await pressButton('Save and next');
  await pressButton('Show the new pages');
  await pressButton('Save and next');

  expect(server.getRequests(GRADE_ROUTE).map(({ body }) => body)).toMatchObject([
    { marks: 12, version: 1 },
    { marks: 12, version: 2 },
  ]);
});

test('requires a comment to return work', async () => {
  await renderReview();
  await pressButton('Return');
  await pressButton('Return work');
  expect(await screen.findByText('Say what the student should change.')).toBeOnTheScreen();
});

test('with large text, the marks are entered in a dialog', async () => {
  const { server } = await renderReview(2);

  await pressButton('Grade');
  await typeInto('Marks', '12');
  await pressButton('Save and next');

  expect(server.getRequests(GRADE_ROUTE)).toMatchObject([{ body: { marks: 12 } }]);
});
