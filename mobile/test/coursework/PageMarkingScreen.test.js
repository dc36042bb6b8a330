import { drawStroke } from '../support/deviceMocks';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { teacher } from '../support/records';
import { pressButton, renderApp } from '../support/renderApp';
import { PAGE_FILE_ID, pageFile } from './records';

const SAVE_ROUTE = 'PUT /submissions/:id/marked-pages/:fileId';
const savedStroke = { color: 'red', points: [[0.1, 0.1]] };

function renderMarking() {
  return renderApp({
    user: teacher,
    path: `submissions/submission-1/draw/${PAGE_FILE_ID}`,
    routes: {
      'GET /submissions/:id/marked-pages/:fileId': {
        fileUrl: pageFile.url,
        strokes: [savedStroke],
        version: 1,
      },
      [SAVE_ROUTE]: {},
    },
  });
}

test('adds a stroke, in image fractions, to the saved ones', async () => {
  const { server } = await renderMarking();

  await pressButton('Green pen', 'radio');
  await drawStroke();
  await pressButton('Save drawing');

  expect(server.getRequests(SAVE_ROUTE)[0].body.strokes).toEqual([
    savedStroke,
    {
      color: 'green',
      points: [
        [0.25, 0.5],
        [0.75, 0.5],
      ],
    },
  ]);
});

test('drops a stroke that the system cancels', async () => {
  await renderMarking();
  await drawStroke(State.CANCELLED);
  expect(screen.getByRole('button', { name: 'Save drawing' })).toBeDisabled();
});

test('undoes a stroke from an earlier session', async () => {
  const { server } = await renderMarking();
  await pressButton('Undo');
  await pressButton('Save drawing');
  expect(server.getRequests(SAVE_ROUTE)[0].body.strokes).toEqual([]);
});

test('asks before discarding a drawing', async () => {
  await renderMarking();
  await drawStroke();
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
