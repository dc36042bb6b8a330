import { createChatsRouter } from './chats.js';
import { createParentLinksRouter } from './links.js';
import { createChildOverviewRouter } from './overview.js';

export const routers = [createParentLinksRouter, createChildOverviewRouter, createChatsRouter];
