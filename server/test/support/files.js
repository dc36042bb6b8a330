import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

/** Returns a sharp pipeline for a plain JPEG; call `toBuffer()` on it. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** A valid PDF, padded with trailing spaces to `byteCount` if that is given. */
export async function createPdf({ pageCount = 1, byteCount } = {}) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.addPage().drawText(`Page ${pageNumber}`, { x: 60, y: 700, size: 48 });
  }
  const pdf = Buffer.from(await document.save());
  return byteCount ? Buffer.concat([pdf, Buffer.alloc(byteCount - pdf.length, ' ')]) : pdf;
}

/** Uploads `buffer` as `user` and returns its URL. */
export async function uploadFile(user, buffer, fileName) {
  const { body } = await user.api.post('/files').attach('file', buffer, fileName).expect(201);
  return body.url;
}

export async function uploadImage(user) {
  return uploadFile(user, await createImage().toBuffer(), 'photo.jpg');
}
