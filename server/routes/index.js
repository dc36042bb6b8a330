import express from 'express';
import { createAuthenticator } from '../middleware/authenticate.js';
import * as accounts from './accounts/index.js';
import * as admin from './admin/index.js';
import * as authoring from './authoring/index.js';
import * as batches from './batches/index.js';
import * as classroom from './classroom/index.js';
import * as core from './core/index.js';
import * as coursework from './coursework/index.js';
import * as exams from './exams/index.js';
import * as fees from './fees/index.js';
import * as materials from './materials/index.js';
import * as media from './media/index.js';
import * as notifications from './notifications/index.js';
import * as parents from './parents/index.js';

// Fits the largest test paper. Public routes parse their own, smaller bodies.
const MAX_JSON_BODY_SIZE = '2mb';

// Express tries routers in order, so the exam routes, which take the highest load, come first.
const areas = [
  exams,
  core,
  accounts,
  batches,
  notifications,
  media,
  classroom,
  authoring,
  materials,
  coursework,
  parents,
  fees,
  admin,
];

/**
 * Each area exports `routers`, which require a signed-in user, and optionally `publicRouters`,
 * which verify their callers themselves. Both are lists of `(context) => Router`.
 */
export function createRouters(context) {
  const instantiateRouters = (exportName) =>
    areas.flatMap((area) => area[exportName] ?? []).map((createRouter) => createRouter(context));

  return [
    ...instantiateRouters('publicRouters'),
    createAuthenticator(context),
    express.json({ limit: MAX_JSON_BODY_SIZE }),
    ...instantiateRouters('routers'),
  ];
}
