// Import this module before the app, so that its jest.mock call applies to the app's imports.
import { File } from 'expo-file-system';
import { batch } from '../support/records';

// The page is generated when Metro starts, so it does not exist in a fresh clone.
jest.mock('../../src/device/pdfViewerPage', () => ({
  getPdfViewerUrl: async () => 'file:///pdf-viewer.html',
}));

export const PDF_CONTENT = '%PDF-1.7 content';
const fileUrl = '/files/11111111-1111-4111-8111-111111111111';

const commonFields = {
  batchId: batch.id,
  courseTitle: batch.courseTitle,
  revision: 1,
  unreadMark: null,
  updatedAt: '2027-01-06T10:00:00.000Z',
};

export const pdf = {
  ...commonFields,
  id: '22222222-2222-4222-8222-222222222222',
  type: 'pdf',
  title: 'Problem set 4',
  chapter: 'Waves',
  fileUrl,
  fileSize: 204_800,
  files: [{ url: fileUrl, name: 'set.pdf', contentType: 'application/pdf', size: 204_800 }],
};

export const note = {
  ...commonFields,
  id: '33333333-3333-4333-8333-333333333333',
  type: 'note',
  title: 'Rolling',
  chapter: 'Rotation',
  body: 'The disc wins.',
  formulae: null,
  fileUrl: null,
  pictureUrls: [],
  files: [],
};

/** Makes the device's downloads return the record of `material`, and PDF_CONTENT for any file. */
export function mockDownloads(material) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    file.create();
    file.write(url.includes('/materials/') ? JSON.stringify(material) : PDF_CONTENT);
    return file;
  });
}
