import { createRequire } from 'node:module';
import path from 'node:path';
import { colors } from '@frontbench/rules/palette';
import { kebabCase } from 'es-toolkit/string';
import express, { Router } from 'express';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);
const PDFJS_SUBDIRECTORIES = ['legacy/build', 'cmaps', 'standard_fonts', 'wasm'];

/** Serves what the pages in server/pages need from outside that directory. */
export function createPageAssetsRouter() {
  const router = Router();
  const variables = Object.entries(colors).map(([name, value]) => `--${kebabCase(name)}:${value}`);

  router.get('/pages/palette.css', (request, response) => {
    response.type('css').send(`:root{${variables.join(';')}}`);
  });

  for (const name of PDFJS_SUBDIRECTORIES) {
    router.use(`/pages/pdfjs/${name}`, express.static(path.join(PDFJS_DIRECTORY, name)));
  }

  return router;
}
