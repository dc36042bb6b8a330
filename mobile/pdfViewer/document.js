/* global PDF_WORKER_SOURCE -- defined by build.js */
import { toByteArray } from 'base64-js';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2Decoder from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm';
import { postToHost } from '../../server/pages/hostBridge';

// pdf.js may read one chunk per page to index a document, so a small chunk opens it sooner.
const CHUNK_BYTES = 8 * 1024;
// Bounds the size of one message across the web view's bridge.
const MAX_MESSAGE_BYTES = 256 * 1024;

// The decoders for scanned pages, and the two standard fonts that have no system equivalent.
const BASE64_RESOURCES = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
  'jbig2.wasm': jbig2Decoder,
  'openjpeg.wasm': jpeg2000Decoder,
};

class BundledResourceFactory {
  async fetch({ filename }) {
    if (!BASE64_RESOURCES[filename]) throw new Error(`Resource ${filename} is not bundled.`);
    return toByteArray(BASE64_RESOURCES[filename]);
  }
}

const pendingReads = new Map();
let nextRequestId = 0;

function readFromHost(begin, end) {
  const requestId = nextRequestId++;
  postToHost({ type: 'readRange', requestId, begin, end });
  return new Promise((resolve) => pendingReads.set(requestId, resolve));
}

export function receiveRange({ requestId, base64 }) {
  pendingReads.get(requestId)(toByteArray(base64));
  pendingReads.delete(requestId);
}

class HostRangeTransport extends PDFDataRangeTransport {
  async requestDataRange(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
      const slice = await readFromHost(offset, Math.min(offset + MAX_MESSAGE_BYTES, end));
      bytes.set(slice, offset - begin);
    }
    this.onDataRange(begin, bytes);
  }
}

/** Returns a loading task that asks the host for only the bytes that the visible pages need. */
export function loadDocument(size) {
  const workerBlob = new Blob([PDF_WORKER_SOURCE], { type: 'text/javascript' });
  GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerBlob));
  return getDocument({
    range: new HostRangeTransport(size, null),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    BinaryDataFactory: BundledResourceFactory,
    verbosity: VerbosityLevel.ERRORS,
  });
}
