const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const WEB_DIRECTORY = path.join(__dirname, '../public/generated/pdf-viewer');
const NATIVE_DIRECTORY = path.join(__dirname, '../assets/generated');

function bundleEntry(entryPoint, define) {
  const { outputFiles } = buildSync({
    entryPoints: [require.resolve(entryPoint)],
    bundle: true,
    minify: true,
    write: false,
    // A page opened from file:// can start only classic scripts and workers.
    format: 'iife',
    target: ['chrome100', 'safari16'],
    define: { 'import.meta.url': '"file:///"', ...define },
    // The style sheet's images belong to pdf.js's editing tools, which are turned off.
    loader: { '.svg': 'empty', '.gif': 'empty', '.wasm': 'base64', '.pfb': 'base64' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

function writeFile(directory, fileName, content) {
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, fileName), content);
}

/**
 * Bundles pdf.js and the viewer page. Phones get one HTML asset. Browsers get the script as a
 * separate file, because the server's Content-Security-Policy forbids inline scripts.
 */
function buildPdfViewer() {
  const workerSource = bundleEntry('pdfjs-dist/legacy/build/pdf.worker.mjs');
  const script = bundleEntry('./page.js', { PDF_WORKER_SOURCE: JSON.stringify(workerSource) });
  const styleSheet = bundleEntry('./page.css');
  const template = readFileSync(path.join(__dirname, 'page.html'), 'utf8');
  const renderPage = (scriptElement) =>
    template
      .replace('</head>', () => `<style>${styleSheet}</style></head>`)
      .replace('</body>', () => `${scriptElement}</body>`);

  writeFile(NATIVE_DIRECTORY, 'pdf-viewer.html', renderPage(`<script>${script}</script>`));
  writeFile(WEB_DIRECTORY, 'index.html', renderPage('<script src="page.js"></script>'));
  writeFile(WEB_DIRECTORY, 'page.js', script);
}

module.exports = { buildPdfViewer };
