import { clamp } from 'es-toolkit/math';

// On a wide screen, a page opens at a readable size instead of filling the width.
const MAX_INITIAL_SCALE = 1.1;
const MIN_RELATIVE_SCALE = 0.5;
const MAX_RELATIVE_SCALE = 6;
const DOUBLE_TAP_FACTOR = 2.5;
const WHEEL_PIXELS_PER_DOUBLING = 200;
// During a gesture, the existing canvases are scaled. Pages are redrawn once it pauses.
const DRAWING_DELAY_MS = 250;

function measurePinch([first, second]) {
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
  };
}

/** Adds pinch, double-tap and Ctrl+wheel zoom to a pdf.js `viewer`. */
export function setUpZoom(viewer) {
  const { container } = viewer;
  let fittedScale = 1;
  let fittedWidth = 0;
  let scalePerPinchPixel = 0;

  function fitToWidth() {
    if (!viewer.pagesCount || [0, fittedWidth].includes(container.offsetWidth)) return;
    viewer.currentScaleValue = 'page-width';
    fittedScale = Math.min(viewer.currentScale, MAX_INITIAL_SCALE);
    fittedWidth = container.offsetWidth;
    viewer.currentScale = fittedScale;
  }

  /** Keeps the point of the page that is at the viewport coordinates `x` and `y` in place. */
  function zoomTo(scale, { x = container.clientWidth / 2, y = container.clientHeight / 2 } = {}) {
    const pageElement = viewer.getPageView(viewer.currentPageNumber - 1)?.div;
    if (!pageElement) return;
    const relativeScale = clamp(scale / fittedScale, MIN_RELATIVE_SCALE, MAX_RELATIVE_SCALE);
    const scaleFactor = (relativeScale * fittedScale) / viewer.currentScale;

    const before = pageElement.getBoundingClientRect();
    viewer.updateScale({ scaleFactor, drawingDelay: DRAWING_DELAY_MS });
    const after = pageElement.getBoundingClientRect();
    const ratio = after.width / before.width;
    container.scrollBy(after.x + (x - before.x) * ratio - x, after.y + (y - before.y) * ratio - y);
  }

  const zoomBy = (factor, point) => zoomTo(viewer.currentScale * factor, point);

  const listeners = {
    touchstart({ touches }) {
      if (touches.length !== 2) return;
      scalePerPinchPixel = viewer.currentScale / measurePinch(touches).distance;
    },
    touchmove(event) {
      if (event.touches.length !== 2) return;
      if (event.cancelable) event.preventDefault();
      const pinch = measurePinch(event.touches);
      zoomTo(scalePerPinchPixel * pinch.distance, pinch);
    },
    dblclick(event) {
      getSelection().removeAllRanges();
      const isZoomedIn = viewer.currentScale > fittedScale * 1.05;
      zoomTo(fittedScale * (isZoomedIn ? 1 : DOUBLE_TAP_FACTOR), event);
    },
    wheel(event) {
      if (!event.ctrlKey) return;
      event.preventDefault();
      zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), event);
    },
  };
  for (const [eventName, listener] of Object.entries(listeners)) {
    container.addEventListener(eventName, listener, { passive: false });
  }
  window.addEventListener('resize', fitToWidth);

  return { fitToWidth, zoomBy };
}
