import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { createDiskStorage } from '../../gateways/diskStorage.js';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'frontbench-test-'));
});
afterEach(() => rm(directory, { recursive: true }));

test('a failed write stores nothing under its key', async () => {
  const storage = await createDiskStorage(directory);
  function* generateChunks() {
    yield 'first chunk';
    throw new Error('connection lost');
  }

  await expect(storage.write('key', Readable.from(generateChunks()))).rejects.toThrow(
    'connection lost',
  );

  await expect(storage.read('key')).rejects.toThrow('ENOENT');
});

test('start-up removes only the partial files that are no longer being written', async () => {
  await writeFile(path.join(directory, 'recent.partial'), '');
  await writeFile(path.join(directory, 'stale.partial'), '');
  await utimes(path.join(directory, 'stale.partial'), 0, 0);

  await createDiskStorage(directory);

  expect(await readdir(directory)).toEqual(['recent.partial']);
});
