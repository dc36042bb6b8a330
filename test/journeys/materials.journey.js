import { MEGABYTE } from '@frontbench/rules/files';
import { PDFDocument } from 'pdf-lib';
import { createBatchWithMembers } from '../../server/test/support/factories.js';
import { createImage, createPdf, uploadFile } from '../../server/test/support/files.js';
import { PHONE_VIEWPORT } from '../support/chromium.js';
import {
  expect,
  expectNoSeriousAxeFindings,
  getButton,
  getField,
  getVisibleText,
  test,
} from '../support/fixtures.js';
import { chooseFiles, dragWithFingers } from '../support/photos.js';

const PHONE_VIEWER_URL = new URL('../../mobile/assets/generated/pdf-viewer.html', import.meta.url);

function countDarkPixels(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((red, index) => index % 4 === 0 && red < 100 && data[index + 3] > 0).length;
}

/** pdf.js adds a page's text layer after it has finished drawing the canvas. */
async function expectDrawnPage(viewer, pageNumber) {
  const pdfPage = viewer.locator(`.page[data-page-number="${pageNumber}"]`);
  await expect(pdfPage.getByText(`Page ${pageNumber}`)).toBeInViewport();
  await expect
    .poll(() => pdfPage.locator('canvas').first().evaluate(countDarkPixels))
    .toBeGreaterThan(100);
}

/** Like a scanned book: each page has a picture of its own, padded to `bytesPerPage`. */
async function createScannedPdf(pageCount, bytesPerPage) {
  const document = await PDFDocument.load(await createPdf({ pageCount }));
  const jpeg = new Uint8Array(bytesPerPage);
  jpeg.set(await createImage().toBuffer());
  for (const page of document.getPages()) page.drawImage(await document.embedJpg(jpeg));
  return Buffer.from(await document.save());
}

test('acceptance check 11: a saved PDF opens offline, under the Offline banner', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const listPath = `batches/${batch.id}?section=material`;
  const teacherPage = await openApp(teacher, listPath);
  await getButton(teacherPage, 'Add material').click();
  await getButton(teacherPage, 'PDF').click();
  // Viewing caches no file this large, so only Save offline can put it on the device.
  const buffer = await createScannedPdf(3, MEGABYTE);
  await chooseFiles(teacherPage, 'Choose PDF', [
    { name: 'Waves.pdf', mimeType: 'application/pdf', buffer },
  ]);
  await expect(teacherPage.getByText('Uploaded')).toBeVisible();
  await getButton(teacherPage, 'Share with the batch').click();
  await expect(getButton(teacherPage, 'Options for Waves')).toBeVisible();

  const page = await openApp(student, listPath, { serviceWorkers: 'allow' });
  await getButton(page, /Waves.*New/).click();
  await getButton(page, 'Save offline').click();
  await expect(getVisibleText(page, 'Saved offline')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Downloads').click();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

  await page.context().setOffline(true);
  await page.reload();
  await getButton(page, /^Waves/).click();

  await expectDrawnPage(page.frameLocator('iframe'), 1);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('a 300-page PDF opens without fetching or drawing its other pages', async ({
  server,
  openApp,
}) => {
  const { batch, teacher, student } = await createBatchWithMembers(server);
  const book = await createScannedPdf(300, 170_000);
  const { body: material } = await teacher.api
    .post(`/batches/${batch.id}/materials`)
    .send({ type: 'pdf', title: 'Book', fileUrl: await uploadFile(teacher, book, 'book.pdf') });
  const page = await openApp(student, `materials/${material.id}`);
  const viewer = page.frameLocator('iframe');

  await expectDrawnPage(viewer, 1);
  await getField(page, 'Page number').fill('250');
  await page.keyboard.press('Enter');
  await expectDrawnPage(viewer, 250);

  const fetchedBytes = await page.evaluate(
    (url) => performance.getEntriesByName(url).reduce((sum, entry) => sum + entry.transferSize, 0),
    server.url + material.fileUrl,
  );
  expect(fetchedBytes).toBeGreaterThan(0);
  expect(fetchedBytes).toBeLessThan(book.length / 20);
  expect(await viewer.locator('.page canvas').count()).toBeLessThan(10);
});

test('the phones’ viewer page draws and pinch-zooms from file:// with no network', async ({
  browser,
}) => {
  const pdf = await createPdf();
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    offline: true,
  });
  await page.exposeFunction('answerMessage', ({ type, requestId, begin, end }) => {
    if (type === 'ready') return { type: 'open', size: pdf.length, pageNumber: 1 };
    if (type !== 'readRange') return null;
    return { type: 'range', requestId, base64: pdf.toString('base64', begin, end) };
  });
  // The bridge as react-native-webview provides it on Android.
  await page.addInitScript(() => {
    window.ReactNativeWebView = {
      async postMessage(json) {
        const reply = await window.answerMessage(JSON.parse(json));
        if (reply)
          document.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(reply) }));
      },
    };
  });

  await page.goto(PHONE_VIEWER_URL.href);
  await expectDrawnPage(page, 1);
  await dragWithFingers(
    page.getByLabel('Pages', { exact: true }),
    [
      [0.4, 0.3],
      [0.6, 0.3],
    ],
    [
      [0.2, 0.3],
      [0.8, 0.3],
    ],
  );

  const getPageWidth = async () => (await page.locator('.page').boundingBox()).width;
  await expect.poll(getPageWidth).toBeGreaterThan(2 * PHONE_VIEWPORT.width);
  await page.close();
});

test('a half-written note survives a reload', async ({ server, openApp }) => {
  const { batch, teacher } = await createBatchWithMembers(server);
  const page = await openApp(teacher, `edit-material?batchId=${batch.id}&type=note`);
  await getField(page, 'Note').fill('A wheel rolls when');

  await page.reload();

  await expect(getField(page, 'Note')).toHaveValue('A wheel rolls when');
});
