import { screen, within } from '@testing-library/react';
import { clickButton, expectRequest } from './support/actions';
import { institute, renderSite } from './support/renderSite';

function renderSettings() {
  return renderSite('/settings', {
    'GET /institute/options': {
      timeZones: ['Asia/Kathmandu', 'Asia/Kolkata'],
      canChangeCurrency: false,
    },
    'PUT /institute': institute,
    'POST /files': { url: '/files/logo' },
    'PUT /institute/logo': institute,
  });
}

test('saves a changed time zone', async () => {
  const { user, server } = renderSettings();

  await user.selectOptions(await screen.findByLabelText('Time zone'), 'Asia/Kathmandu');
  await clickButton(user, 'Save');

  await expectRequest(server, 'PUT /institute', {
    body: { name: 'Aravali Academy', timeZone: 'Asia/Kathmandu' },
  });
});

test('offers no other currency once it is fixed', async () => {
  renderSettings();

  const currencySelect = await screen.findByLabelText('Currency');

  expect(within(currencySelect).getByRole('option')).toHaveValue('INR');
});

test('an uploaded image becomes the logo', async () => {
  const { user, server } = renderSettings();

  await user.upload(
    await screen.findByLabelText('Upload a logo'),
    new File(['PNG'], 'logo.png', { type: 'image/png' }),
  );

  await expectRequest(server, 'PUT /institute/logo', { body: { logoUrl: '/files/logo' } });
});

test('asks before leaving with unsaved changes', async () => {
  const { user } = renderSettings();
  await user.type(await screen.findByLabelText('Name'), ' 2');

  await user.click(screen.getByText('People'));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test("shows the app's address", async () => {
  renderSettings();

  expect(
    await screen.findByRole('link', { name: 'https://learn.test.example/app/' }),
  ).toBeVisible();
});
