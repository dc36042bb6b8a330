import { createMaterialsRouter } from './materials.js';

export const routers = [createMaterialsRouter];
