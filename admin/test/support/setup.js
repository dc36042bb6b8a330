import '@testing-library/jest-dom';
import { TextEncoder } from 'node:util';
import { configure } from '@testing-library/react';

configure({ asyncUtilTimeout: 15_000 });

// jsdom lacks these browser APIs.
Object.assign(globalThis, {
  TextEncoder,
  scrollTo() {},
  Request: class {
    constructor(url, options) {
      Object.assign(this, { url: String(url), method: 'GET' }, options);
    }
  },
  ResizeObserver: class {
    observe() {}
    disconnect() {}
  },
});
Object.assign(HTMLDialogElement.prototype, {
  showModal() {
    this.open = true;
  },
  close() {
    this.open = false;
  },
});
Blob.prototype.arrayBuffer = function readArrayBuffer() {
  const reader = new FileReader();
  reader.readAsArrayBuffer(this);
  return new Promise((resolve) => reader.addEventListener('load', () => resolve(reader.result)));
};
