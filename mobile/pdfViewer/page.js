import { colors } from '@frontbench/rules/palette';
// pdf_viewer.mjs reads a global that pdf.mjs sets, so this import comes first.
import { AnnotationEditorType, AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { listenToHost, postToHost } from '../../server/pages/hostBridge';
import { loadDocument, receiveRange } from './document';
import { setUpZoom } from './zoom';

// 16 MB a canvas. When zoomed further, pdf.js redraws only the visible area at full resolution.
const MAX_CANVAS_PIXELS = 2 ** 22;

const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
linkService.externalLinkEnabled = false;
const viewer = new PDFViewer({
  container: document.getElementById('container'),
  eventBus,
  linkService,
  annotationMode: AnnotationMode.ENABLE,
  annotationEditorMode: AnnotationEditorType.DISABLE,
  enableAutoLinking: false,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  removePageBorders: true,
});
linkService.setViewer(viewer);
const zoom = setUpZoom(viewer);
let submitPassword;

function reportPage() {
  postToHost({ type: 'page', pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
}

function goToPage({ pageNumber }) {
  viewer.currentPageNumber = Math.min(pageNumber, viewer.pagesCount);
}

async function openDocument({ size, pageNumber }) {
  eventBus.on('pagesinit', () => {
    zoom.fitToWidth();
    goToPage({ pageNumber });
    reportPage();
  });
  try {
    const loadingTask = loadDocument(size);
    loadingTask.onPassword = (callback) => {
      postToHost({ type: 'passwordRequired', isRetry: Boolean(submitPassword) });
      submitPassword = callback;
    };
    const pdfDocument = await loadingTask.promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
  } catch {
    postToHost({ type: 'failed' });
  }
}

const messageHandlers = {
  open: openDocument,
  range: receiveRange,
  goToPage,
  zoom: ({ factor }) => zoom.zoomBy(factor),
  password: ({ password }) => submitPassword(password),
};

document.body.style.background = colors.border;
eventBus.on('pagechanging', reportPage);
listenToHost((message) => messageHandlers[message.type](message));
postToHost({ type: 'ready' });
