import { createAssignmentsRouter } from './assignments.js';
import { createDoubtsRouter } from './doubts.js';
import { createSubmissionsRouter } from './submissions.js';

export const routers = [createAssignmentsRouter, createSubmissionsRouter, createDoubtsRouter];
