import { createParentLinksRouter } from './links.js';

export const routers = [createParentLinksRouter];
