import { screen } from '@testing-library/react-native';
import { toPage } from '../support/memoryServer';
import { batch, teacher } from '../support/records';
import { renderApp } from '../support/renderApp';

export function buildQuestion(text, overrides) {
  const optionalFields = { imageUrl: null, topic: '', explanation: '' };
  const marking = { correctIndex: 1, marks: 4, negativeMarks: 1 };
  return { text, options: ['Joule', 'Newton'], ...marking, ...optionalFields, ...overrides };
}

export const draftTest = {
  id: 'test-1',
  batchId: batch.id,
  title: 'Weekly mock 8',
  opensAt: '2027-01-09T04:30:00.000Z',
  closesAt: '2027-01-09T14:30:00.000Z',
  durationMin: 60,
  revision: 3,
  publishedAt: null,
  hasAttempts: false,
  questions: ['Unit of force?', 'Unit of weight?', 'Unit of thrust?'].map((text) =>
    buildQuestion(text),
  ),
};

/** A formula set with one square drawing for `source`. */
export function buildFormulae(source, drawing) {
  const parts = [{ outline: 0, matrix: '1 0 0 -1 0 0' }];
  return {
    outlines: ['M0 0h500v500h-500Z'],
    drawings: { [source]: { width: 500, ascent: 500, depth: 0, parts, ...drawing } },
  };
}

/** Opens the editor on `storedTest`, or on a new test if that is null. */
export async function renderEditor(storedTest, routes) {
  const { server } = await renderApp({
    user: teacher,
    path: storedTest ? `edit-test?testId=${storedTest.id}` : `edit-test?batchId=${batch.id}`,
    routes: {
      'GET /batches/:id': batch,
      'GET /batches/:id/tests': toPage([]),
      'GET /batches/:id/topics': toPage(['Units']),
      'GET /tests/:id/source': storedTest,
      'POST /batches/:id/tests': draftTest,
      'PUT /tests/:id': draftTest,
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return server;
}
