import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockDownloads, pdf, PDF_CONTENT } from './support';
import { student } from '../support/records';
import { pressButton, renderApp, typeInto } from '../support/renderApp';
import { getLastPostToPage, postFromPage } from '../support/webViewMessages';

async function renderViewer(firstMessage) {
  mockDownloads(pdf);
  await renderApp({ user: student, path: `pdf?fileUrl=${pdf.fileUrl}` });
  await postFromPage(firstMessage);
}

test('sends the page only the byte range that it asks for', async () => {
  await renderViewer({ type: 'readRange', requestId: 7, begin: 1, end: 4 });

  expect(getLastPostToPage('range')).toEqual({ type: 'range', requestId: 7, base64: btoa('PDF') });
});

test('limits a typed page number to the last page', async () => {
  await renderViewer({ type: 'page', pageNumber: 1, pageCount: 300 });

  await typeInto('Page number', '999');
  fireEvent(screen.getByLabelText('Page number'), 'blur');

  expect(getLastPostToPage('goToPage')).toEqual({ type: 'goToPage', pageNumber: 300 });
});

test('returns to the same page after the web view restarts', async () => {
  await renderViewer({ type: 'page', pageNumber: 42, pageCount: 300 });

  await postFromPage({ type: 'ready' });

  expect(getLastPostToPage('open')).toEqual({
    type: 'open',
    size: PDF_CONTENT.length,
    pageNumber: 42,
  });
});

test('asks for the password of a protected PDF', async () => {
  await renderViewer({ type: 'passwordRequired', isRetry: false });

  await typeInto('PDF password', 'kota');
  await pressButton('Open');

  expect(getLastPostToPage('password')).toEqual({ type: 'password', password: 'kota' });
});

test('asks for the password again after the web view restarts', async () => {
  await renderViewer({ type: 'page', pageNumber: 42, pageCount: 300 });

  await postFromPage({ type: 'ready' });
  await postFromPage({ type: 'passwordRequired', isRetry: false });

  expect(screen.getByLabelText('PDF password')).toBeVisible();
});

describe('when the viewer page posts nothing for 10 s', () => {
  beforeEach(async () => {
    mockDownloads(pdf);
    await renderApp({ user: student, path: `pdf?fileUrl=${pdf.fileUrl}` });
    await screen.findByTestId('web-view');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
  });

  test('says what to do', () => {
    expect(screen.getByText('Check your connection, then try again.')).toBeVisible();
  });

  test('removes the message if the page loads later', async () => {
    await postFromPage({ type: 'ready' });

    expect(screen.queryByText('Check your connection, then try again.')).toBeNull();
  });
});

test('says when a PDF is damaged', async () => {
  await renderViewer({ type: 'failed' });

  expect(screen.getByText(/This PDF is damaged/)).toBeVisible();
});
