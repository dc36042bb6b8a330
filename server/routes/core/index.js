import { createFileDownloadsRouter, createFilesRouter } from './files.js';
import { createInstituteRouter } from './institute.js';
import { createWebsitesRouter } from './websites.js';

export const publicRouters = [
  createInstituteRouter,
  createFileDownloadsRouter,
  createWebsitesRouter,
];
export const routers = [createFilesRouter];
