import '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { parent } from '../support/records';
import { renderApp } from '../support/renderApp';
import { pageFile } from './records';

function renderViewer(fileUrl) {
  return renderApp({ user: parent, path: `photo?fileUrl=${encodeURIComponent(fileUrl)}` });
}

test('shows a stored photo with zoom controls', async () => {
  await renderViewer(pageFile.url);
  expect(await screen.findByLabelText('Zoom in')).toBeVisible();
});

test('refuses a fileUrl that names a host', async () => {
  await renderViewer('https://other.test/files/1');
  expect(await screen.findByText('This link has no photo.')).toBeVisible();
});
