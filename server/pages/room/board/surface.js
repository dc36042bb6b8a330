import { BOARD_HEIGHT, BOARD_WIDTH } from './documents.js';

const PEN_WIDTH = 5;
const ERASER_WIDTH = 56;

/** Paints a page and its ink on `canvas`. The ink is a separate layer, so erasing spares the page. */
export class Surface {
  scrollTop = 0;
  #canvas;
  #context;
  #page = null;
  #ink = document.createElement('canvas').getContext('2d');

  constructor(canvas) {
    this.#canvas = canvas;
    this.#context = canvas.getContext('2d', { alpha: false });
  }

  get maxScrollTop() {
    return this.#page.height - BOARD_HEIGHT;
  }

  showPage(page, strokes) {
    this.#page = page;
    this.scrollTop = 0;
    this.redrawInk(strokes);
  }

  scrollBy(distance) {
    this.scrollTop = Math.round(
      Math.min(Math.max(this.scrollTop + distance, 0), this.maxScrollTop),
    );
    this.paint();
  }

  convertToPagePoint({ clientX, clientY }) {
    const { left, top, width } = this.#canvas.getBoundingClientRect();
    const scale = BOARD_WIDTH / width;
    return [(clientX - left) * scale, (clientY - top) * scale + this.scrollTop].map(Math.round);
  }

  redrawInk(strokes) {
    // Setting the size also clears the layer.
    Object.assign(this.#ink.canvas, { width: this.#page.width, height: this.#page.height });
    for (const stroke of strokes) this.drawStroke(stroke);
    this.paint();
  }

  drawStroke({ color, points }) {
    Object.assign(this.#ink, {
      globalCompositeOperation: color ? 'source-over' : 'destination-out',
      strokeStyle: color ?? this.#ink.strokeStyle,
      lineWidth: color ? PEN_WIDTH : ERASER_WIDTH,
      lineCap: 'round',
      lineJoin: 'round',
    });
    const [[startX, startY]] = points;
    this.#ink.beginPath();
    // The offset gives a single tap a length, so that it draws a dot.
    this.#ink.moveTo(startX - 0.1, startY);
    for (const [x, y] of points) this.#ink.lineTo(x, y);
    this.#ink.stroke();
  }

  paint() {
    this.#context.drawImage(this.#page, 0, -this.scrollTop);
    this.#context.drawImage(this.#ink.canvas, 0, -this.scrollTop);
  }
}
