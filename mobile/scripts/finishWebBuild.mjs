import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../dist/web');
// Paper bundles this font as its fallback icon set, but the app never requests it.
const UNUSED_ASSET_PATTERN = /MaterialCommunityIcons/;
const COMPRESSIBLE_PATTERN = /\.(js|mjs|html|ttf)$/;

/** Precaches the whole app, so that it opens offline after one visit. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: [`**/${UNUSED_ASSET_PATTERN.source}*`, '**/*.br', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/\.html/],
    swDest: path.join(OUTPUT_DIRECTORY, 'service-worker.js'),
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function writeBrotliCopies() {
  const relativePaths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const filePaths = relativePaths
    .filter((name) => COMPRESSIBLE_PATTERN.test(name) && !UNUSED_ASSET_PATTERN.test(name))
    .map((name) => path.join(OUTPUT_DIRECTORY, name));
  const compress = promisify(zlib.brotliCompress);
  await Promise.all(
    filePaths.map(async (filePath) =>
      writeFile(`${filePath}.br`, await compress(await readFile(filePath))),
    ),
  );
}

await writeServiceWorker();
await writeBrotliCopies();
