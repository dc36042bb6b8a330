import { createAuthRouter } from './auth.js';
import { createPersonalDataRouter } from './personalData.js';
import { createProfileRouter } from './profile.js';

export const publicRouters = [createAuthRouter];
export const routers = [createProfileRouter, createPersonalDataRouter];
