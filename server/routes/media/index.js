import { createPageAssetsRouter } from './pageAssets.js';
import { createPeersRouter } from './peers.js';

export const publicRouters = [createPeersRouter, createPageAssetsRouter];
