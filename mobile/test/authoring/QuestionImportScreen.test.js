import { screen } from '@testing-library/react-native';
import { mockPickedDocuments } from '../support/deviceMocks';
import { getDocumentAsync } from 'expo-document-picker';
import { failWith } from '../support/memoryServer';
import { pressButton } from '../support/renderApp';
import { buildQuestion, draftTest, renderEditor } from './support';

const importReply = {
  questions: [buildQuestion('बल का मात्रक?')],
  problems: [{ line: 7, message: 'The answer is missing.' }],
};

async function importFile(reply) {
  await renderEditor(draftTest, { 'POST /questions/import': reply });
  mockPickedDocuments({ name: 'questions.gift', mimeType: undefined });
  await pressButton('Import');
  await pressButton('Choose a file');
}

test('previews the questions and names each problem’s line', async () => {
  await importFile(importReply);

  expect(await screen.findByText('Line 7 · Left out')).toBeVisible();
  expect(screen.getByText('बल का मात्रक?')).toBeVisible();
});

test('appends the questions to the test', async () => {
  await importFile(importReply);

  await pressButton('Add 1 question');

  expect(await screen.findByText('4 questions · 16 marks')).toBeVisible();
});

test('shows why a file was refused', async () => {
  await importFile(failWith(400, 'This file has no questions.'));

  expect(await screen.findByText('This file has no questions.')).toBeVisible();
});

test('refuses more questions than the test has room for', async () => {
  await importFile({ questions: Array(298).fill(buildQuestion('Unit?')), problems: [] });

  expect(await screen.findByText('This test has room for 297 more questions.')).toBeVisible();
});

test('reports a file that the picker cannot read', async () => {
  await renderEditor(draftTest);
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));

  await pressButton('Import');
  await pressButton('Choose a file');

  expect(await screen.findByText(/Could not open that file/)).toBeOnTheScreen();
});
