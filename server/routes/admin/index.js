import { createBatchManagementRouter } from './batchManagement.js';
import { createExportsRouter } from './exports.js';
import { createOfficeRouter } from './office.js';
import { createPeopleRouter } from './people.js';
import { createRosterRouter } from './roster.js';

export const routers = [
  createOfficeRouter,
  createPeopleRouter,
  createBatchManagementRouter,
  createRosterRouter,
  createExportsRouter,
];
