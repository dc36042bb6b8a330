import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { course, student } from '../support/records';
import { renderApp } from '../support/renderApp';

test('a student browses every course and sees which they joined', async () => {
  const otherCourse = { ...course, id: 'course-2', title: 'Biology', hasOwnBatch: false };

  await renderApp({
    user: student,
    path: 'courses',
    routes: { 'GET /courses': toPage([course, otherCourse]) },
  });

  expect(await screen.findByText('Biology')).toBeVisible();
  expect(screen.getAllByText('Joined')).toHaveLength(1);
});
