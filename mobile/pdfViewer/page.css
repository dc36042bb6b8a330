@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  color-scheme: light;
  -webkit-text-size-adjust: none;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-gutter: stable;
  /* zoom.js handles pinches, so that pages are redrawn sharply at every scale. */
  touch-action: pan-x pan-y;
}

.pdfViewer.removePageBorders .page {
  margin: 0 auto 8px;
}
