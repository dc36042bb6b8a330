// A board document is `{ id, pageCount, penColors, renderPage(pageIndex), close() }`.
// renderPage resolves to a canvas of BOARD_WIDTH that is at least BOARD_HEIGHT tall.

export const BOARD_WIDTH = 1280;
export const BOARD_HEIGHT = 720;
const MAX_PAGE_HEIGHT = 4000;
const BLANK_PAGE_COUNT = 99;
const PDFJS_URL = new URL('../../pdfjs/', import.meta.url).href;

function getColor(name) {
  return getComputedStyle(document.documentElement).getPropertyValue(`--${name}`);
}

function createCanvas(height) {
  return Object.assign(document.createElement('canvas'), { width: BOARD_WIDTH, height });
}

export function createBlankDocument() {
  const page = createCanvas(BOARD_HEIGHT);
  const context = page.getContext('2d');
  context.fillStyle = getColor('stage');
  context.fillRect(0, 0, page.width, page.height);
  return {
    id: 'blank',
    pageCount: BLANK_PAGE_COUNT,
    penColors: ['white', 'gold'].map(getColor),
    renderPage: async () => page,
    close() {},
  };
}

/** Pages are fitted to the board's width and scroll, so that their text is legible on a phone. */
export async function loadPdfDocument(url) {
  const pdfjs = await import(`${PDFJS_URL}legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}legacy/build/pdf.worker.min.mjs`;
  const pdf = await pdfjs.getDocument({
    url,
    // The signed link expires, so no part of the file can be left for later.
    disableRange: true,
    isEvalSupported: false,
    cMapUrl: `${PDFJS_URL}cmaps/`,
    standardFontDataUrl: `${PDFJS_URL}standard_fonts/`,
    wasmUrl: `${PDFJS_URL}wasm/`,
  }).promise;

  async function renderPage(pageIndex) {
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = Math.min(BOARD_WIDTH / width, MAX_PAGE_HEIGHT / height);
    const canvas = createCanvas(Math.max(BOARD_HEIGHT, Math.floor(height * scale)));
    await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
    page.cleanup();
    return canvas;
  }

  return {
    id: new URL(url).pathname,
    pageCount: pdf.numPages,
    penColors: ['danger', 'board-light', 'ink'].map(getColor),
    renderPage,
    close: () => pdf.destroy(),
  };
}
