import { screen } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { course } from './support/records';
import { renderSite, toPage } from './support/renderSite';

const renderCourses = () =>
  renderSite('/courses', { 'GET /courses': toPage([course]), 'PUT /courses/:id': course });

test('saves an edited course', async () => {
  const { user, server } = renderCourses();
  await clickButton(user, 'Edit Physics');

  await user.type(screen.getByLabelText('Course title'), ' II{Enter}');

  await expectRequest(server, 'PUT /courses/:id', { body: { title: 'Physics II' } });
});

test('a new course needs a title', async () => {
  const { user } = renderCourses();
  await clickButton(user, 'New course');

  await clickButton(user, 'Create course');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
});
