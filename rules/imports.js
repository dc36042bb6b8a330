import { MEGABYTE } from './files.js';

export const MAX_IMPORT_BYTES = 2 * MEGABYTE;
