import { screen } from '@testing-library/react';
import { clickButton } from './support/actions';
import { failWith, renderSite, toPage } from './support/renderSite';

const emptyRow = { changes: [], notes: [] };
const report = {
  rows: [
    { ...emptyRow, line: 2, values: { name: 'Asha' }, outcome: 'created' },
    {
      ...emptyRow,
      line: 3,
      values: { name: 'Kabir' },
      outcome: 'refused',
      reason: 'No batch is called “Night”.',
    },
  ],
  counts: { created: 1, matched: 0, refused: 1, newParents: 0 },
  hasChanges: true,
  unknownBatchNames: ['Night'],
  unknownLabels: [],
  skippedSheetNames: [],
};

async function renderWithFile(previewRoute = report) {
  const site = renderSite('/roster-import', {
    'POST /roster/preview': previewRoute,
    'POST /roster/import': report,
    'GET /courses': toPage([]),
  });
  await site.user.upload(
    await screen.findByLabelText('Choose a file'),
    new File(['Name'], 'roster.csv'),
  );
  return site;
}

test('the preview lists a refused row first, with its reason', async () => {
  await renderWithFile();

  const [, firstRow] = await screen.findAllByRole('row');

  expect(firstRow).toHaveTextContent(/Kabir.*Refused.*No batch is called/);
});

test('imports only when asked to', async () => {
  const { user, server } = await renderWithFile();
  await screen.findByRole('table');
  expect(server.getRequests('POST /roster/import')).toEqual([]);

  await clickButton(user, 'Import 1 row');

  expect(await screen.findByText(/The roster is imported/)).toBeVisible();
});

test('a file without changes cannot be imported', async () => {
  await renderWithFile({ ...report, hasChanges: false });

  await screen.findByText('Nothing to import');

  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('offers to create an unknown batch under its name', async () => {
  const { user } = await renderWithFile();

  await clickButton(user, 'Create this batch');

  expect(screen.getByLabelText('Batch name')).toHaveValue('Night');
});

test('names the worksheets that are not read', async () => {
  await renderWithFile({ ...report, skippedSheetNames: ['Class 12'] });

  expect(await screen.findByText(/ignored: Class 12/)).toBeVisible();
});

test('shows why a file cannot be read', async () => {
  await renderWithFile(failWith(400, 'The header row needs these columns: Name.'));

  expect(await screen.findByRole('alert')).toHaveTextContent('The header row needs');
});
