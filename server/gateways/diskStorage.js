import { randomUUID } from 'node:crypto';
import { constants, createWriteStream, statSync } from 'node:fs';
import { access, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS } from '@frontbench/rules/dates';
import { StartupError } from '../errors.js';

/** Removes what writes left behind when their process was killed. */
async function removeStalePartialFiles(rootDirectory) {
  const names = (await readdir(rootDirectory)).filter((name) => name.endsWith('.partial'));
  for (const name of names) {
    const filePath = path.join(rootDirectory, name);
    // Another node's write may finish, and its file disappear, at any moment.
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (stats?.mtimeMs < Date.now() - HOUR_MS) await rm(filePath, { force: true });
  }
}

export async function createDiskStorage(rootDirectory) {
  try {
    await mkdir(rootDirectory, { recursive: true, mode: 0o700 });
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`Set FILES_DIR to a writable directory (${error.message}).`);
  }
  await removeStalePartialFiles(rootDirectory);
  const resolvePath = (key) => path.join(rootDirectory, key);

  return {
    async write(key, readable) {
      const partialPath = resolvePath(`${randomUUID()}.partial`);
      try {
        await pipeline(readable, createWriteStream(partialPath, { flush: true }));
        await mkdir(path.dirname(resolvePath(key)), { recursive: true });
        await rename(partialPath, resolvePath(key));
      } catch (error) {
        await rm(partialPath, { force: true });
        throw error;
      }
    },

    async read(key, range) {
      const fileHandle = await open(resolvePath(key));
      return fileHandle.createReadStream(range);
    },

    async remove(key) {
      await rm(resolvePath(key), { force: true });
    },
  };
}
