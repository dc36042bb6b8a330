import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const UNSATISFIABLE_RANGE = -1;
// Node 24, unlike 20, reports the second code if the client left before the stream began.
const CLIENT_ABORT_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** `destinations` end with the response. Clients abort routinely: a player does on every seek. */
export async function streamToClient(source, ...destinations) {
  try {
    await pipeline(source, ...destinations);
  } catch (error) {
    source.destroy();
    if (!CLIENT_ABORT_CODES.includes(error.code)) throw error;
  }
}

/** Streams `{ key, size, contentType, name }` from storage, honouring a single byte range. */
export async function sendStoredObject({ storage }, request, response, storedObject) {
  const { key, size, contentType, name } = storedObject;
  const ranges = request.range(size, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.status(416).set('Content-Range', `bytes */${size}`).end();
    return;
  }

  const range = ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const readable = await storage.read(key, range);
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
  response.attachment(name).set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': range ? range.end - range.start + 1 : size,
    'Content-Type': contentType,
  });

  await streamToClient(readable, response);
}

/**
 * Streams `rows`, an array or async iterable, as a CSV download. `columns` maps keys to headers.
 * The BOM makes Excel read UTF-8; text that starts like a formula is escaped, numbers are not.
 */
export async function sendCsv(response, fileName, columns, rows) {
  const stringifier = stringify({
    columns,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    cast: { number: (number) => ({ value: String(number), escape_formulas: false }) },
  });
  response.attachment(fileName.replace(/[/\\]/g, '-')).type('csv');
  await streamToClient(Readable.from(rows), stringifier, response);
}
