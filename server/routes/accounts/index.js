import { createAuthRouter } from './auth.js';
import { createProfileRouter } from './profile.js';

export const publicRouters = [createAuthRouter];
export const routers = [createProfileRouter];
