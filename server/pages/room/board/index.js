import { reportProblem } from '../roomState.js';
import { BOARD_HEIGHT, createBlankDocument, loadPdfDocument } from './documents.js';
import { getPageIndex, getStrokes, savePageIndex, saveStrokes } from './storage.js';
import { Surface } from './surface.js';

const FRAME_RATE = 10;
// A canvas emits a frame only when painted. Late joiners need a steady supply.
const REPAINT_INTERVAL_MS = 500;
const SCALED_REPAINT_INTERVAL_MS = 200;
const SCROLL_STEP = BOARD_HEIGHT / 2;

const board = document.querySelector('#board');
const canvas = board.querySelector('canvas');
const surface = new Surface(canvas);
const getButton = (name) => board.querySelector(`[name="${name}"]`);

let boardDocument = createBlankDocument();
let pageIndex = 0;
let colorIndex = 0;
let isErasing = false;
let latestRender = null;
/** `{ pointerId, stroke }` while a stroke is being drawn. */
let drawing = null;

const getPageId = () => `${boardDocument.id}.${pageIndex}`;
const getPenColor = () => boardDocument.penColors[colorIndex % boardDocument.penColors.length];

function renderToolbar() {
  getButton('pen').setAttribute('aria-pressed', !isErasing);
  getButton('eraser').setAttribute('aria-pressed', isErasing);
  getButton('color').style.color = getPenColor();
  getButton('undo').disabled = getStrokes(getPageId()).length === 0;
  getButton('previousPage').disabled = pageIndex === 0;
  getButton('nextPage').disabled = pageIndex === boardDocument.pageCount - 1;
  getButton('scrollUp').disabled = surface.scrollTop === 0;
  getButton('scrollDown').disabled = surface.scrollTop === surface.maxScrollTop;
  board.querySelector('#board-scroll').hidden = surface.maxScrollTop === 0;
  board.querySelector('output').textContent =
    boardDocument.id === 'blank'
      ? `Page ${pageIndex + 1}`
      : `${pageIndex + 1} / ${boardDocument.pageCount}`;
}

async function showPage(nextDocument, nextPageIndex) {
  const render = nextDocument.renderPage(nextPageIndex);
  latestRender = render;
  const page = await render;
  if (render !== latestRender) return;
  if (nextDocument !== boardDocument) boardDocument.close();
  boardDocument = nextDocument;
  pageIndex = nextPageIndex;
  savePageIndex(boardDocument.id, pageIndex);
  drawing = null;
  surface.showPage(page, getStrokes(getPageId()));
  renderToolbar();
}

function turnPage(step) {
  showPage(boardDocument, pageIndex + step).catch(() =>
    reportProblem('This page of the PDF could not be shown.'),
  );
}

function undoStroke() {
  saveStrokes(getPageId(), getStrokes(getPageId()).slice(0, -1));
  surface.redrawInk(getStrokes(getPageId()));
}

function startStroke(event) {
  // A second contact, such as a resting palm, does not draw.
  if (drawing || event.button !== 0) return;
  canvas.setPointerCapture(event.pointerId);
  const stroke = { color: isErasing ? null : getPenColor(), points: [] };
  drawing = { pointerId: event.pointerId, stroke };
  extendStroke(event);
}

function extendStroke(event) {
  if (event.pointerId !== drawing?.pointerId) return;
  const { color, points } = drawing.stroke;
  const coalescedEvents = event.getCoalescedEvents?.() ?? [];
  const events = coalescedEvents.length > 0 ? coalescedEvents : [event];
  points.push(...events.map((pointerEvent) => surface.convertToPagePoint(pointerEvent)));
  surface.drawStroke({ color, points: points.slice(-events.length - 1) });
  surface.paint();
}

function finishStroke(event) {
  if (event.pointerId !== drawing?.pointerId) return;
  saveStrokes(getPageId(), [...getStrokes(getPageId()), drawing.stroke]);
  drawing = null;
  renderToolbar();
}

const buttonActions = {
  pen: () => (isErasing = false),
  eraser: () => (isErasing = true),
  color() {
    colorIndex++;
    isErasing = false;
  },
  undo: undoStroke,
  previousPage: () => turnPage(-1),
  nextPage: () => turnPage(1),
  scrollUp: () => surface.scrollBy(-SCROLL_STEP),
  scrollDown: () => surface.scrollBy(SCROLL_STEP),
};

for (const [name, action] of Object.entries(buttonActions)) {
  getButton(name).addEventListener('click', () => {
    action();
    renderToolbar();
  });
}
canvas.addEventListener('pointerdown', startStroke);
canvas.addEventListener('pointermove', extendStroke);
canvas.addEventListener('lostpointercapture', finishStroke);
canvas.addEventListener('wheel', (event) => {
  event.preventDefault();
  surface.scrollBy(event.deltaY);
  renderToolbar();
});
setBoardDocument(null);

/** Puts the PDF at `url` under the ink, or the blank board if `url` is null. */
export async function setBoardDocument(url) {
  const nextDocument = url ? await loadPdfDocument(url) : createBlankDocument();
  await showPage(nextDocument, getPageIndex(nextDocument.id));
}

/** Returns the track of `sourceCanvas`, and calls `paint` every `intervalMs` until it stops. */
function captureCanvas(sourceCanvas, paint, intervalMs) {
  const [track] = sourceCanvas.captureStream(FRAME_RATE).getVideoTracks();
  const repaintTimer = setInterval(() => {
    if (track.readyState === 'live') paint();
    else clearInterval(repaintTimer);
  }, intervalMs);
  paint();
  return track;
}

export function captureBoard() {
  return captureCanvas(canvas, () => surface.paint(), REPAINT_INTERVAL_MS);
}

/** Chromium ignores size constraints on a canvas track, so the copy has its own canvas. */
export function captureScaledBoard({ width, height }) {
  const scaledCanvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = scaledCanvas.getContext('2d', { alpha: false });
  const paint = () => context.drawImage(canvas, 0, 0, width, height);
  return captureCanvas(scaledCanvas, paint, SCALED_REPAINT_INTERVAL_MS);
}
