import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buildFileUrl } from '@frontbench/rules/files';
import { range } from 'es-toolkit/math';
import sharp from 'sharp';
import { getFileKey, getThumbnailKey } from '../../server/services/files/records.js';
import { insertRows } from './support.js';

export const INCLINE_FIGURE = `
  <path d="M0 0V190H380Z"/><circle cx="120" cy="10" r="44"/><path d="M120 10v96m-9-16 9 16 9-16"/>
  <path d="M310 190a70 70 0 0 1 8-31"/>`;

export const PULLEY_FIGURE = `
  <path d="M90-30h200M190-30v60M145 30v110M235 30v70"/><circle cx="190" cy="30" r="45"/>
  <rect x="115" y="140" width="60" height="60"/><rect x="213" y="100" width="44" height="44"/>`;

async function renderPicture(width, height, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  const data = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { data, width, height, thumbnail: await sharp(data).resize(300).toBuffer() };
}

function drawLines(lines, x, firstY, lineHeight) {
  return lines
    .map((line, index) => `<text x="${x}" y="${firstY + index * lineHeight}">${line}</text>`)
    .join('');
}

export function drawNotebookPage(lines, figure) {
  const rules = range(120, 1000, 60).map((y) => `M0 ${y}H750`);
  return renderPicture(
    750,
    1000,
    `<rect width="750" height="1000" fill="#faf8f0"/>
    <path d="${rules.join('')}" stroke="#bfd0e0"/><path d="M80 0V1000" stroke="#e2a3a3"/>
    <g font-family="serif" font-style="italic" font-size="31" fill="#23357a">${drawLines(lines, 100, 112, 60)}</g>
    <g transform="translate(190 720)" fill="none" stroke="#23357a" stroke-width="2.5">${figure}</g>`,
  );
}

export function drawPrintedQuestion(lines, figure = '') {
  return renderPicture(
    800,
    600,
    `<rect width="800" height="600" fill="#f3efe4"/>
    <g font-family="serif" font-size="30" fill="#222">${drawLines(lines, 50, figure ? 80 : 220, 48)}</g>
    <g transform="translate(210 350)" fill="none" stroke="#222" stroke-width="3">${figure}</g>`,
  );
}

/** Stores `[{ picture, owner, name }]` and returns the URLs. Unlike an upload, it re-encodes nothing. */
export async function storePictures(context, entries) {
  const files = entries.map(({ picture, owner, name }) => ({
    id: randomUUID(),
    ownerId: owner.id,
    name,
    contentType: 'image/jpeg',
    size: picture.data.length,
    width: picture.width,
    height: picture.height,
    thumbnailSize: picture.thumbnail.length,
    createdAt: new Date(),
  }));
  await insertRows(context, 'files', files);
  await Promise.all(
    files.flatMap(({ id }, index) => [
      context.storage.write(getFileKey(id), Readable.from(entries[index].picture.data)),
      context.storage.write(getThumbnailKey(id), Readable.from(entries[index].picture.thumbnail)),
    ]),
  );
  return files.map((file) => buildFileUrl(file.id));
}
