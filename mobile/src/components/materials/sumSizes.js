import { sumBy } from 'es-toolkit/math';

export const sumSizes = (items) => sumBy(items, ({ size }) => size);
