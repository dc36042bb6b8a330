import { createQuestionToolsRouter } from './questionTools.js';
import { createTestAuthoringRouter } from './tests.js';

export const routers = [createTestAuthoringRouter, createQuestionToolsRouter];
