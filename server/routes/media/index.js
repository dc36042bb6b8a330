import { createPageAssetsRouter } from './pageAssets.js';

export const publicRouters = [createPageAssetsRouter];
