import { randomUUID } from 'node:crypto';
import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@frontbench/rules/dates';

const NAME_PREFIX = 'frontbench-task-';

const removeDirectory = (directory) => rm(directory, { recursive: true, force: true });

/** Removes what a killed process left: the directories of `taskId`, and any that are a day old. */
async function removeAbandonedDirectories(taskId) {
  async function removeIfAbandoned(name) {
    const directory = path.join(tmpdir(), name);
    const { mtimeMs } = await lstat(directory);
    if (name.includes(taskId) || Date.now() - mtimeMs > DAY_MS) await removeDirectory(directory);
  }
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(NAME_PREFIX));
  // Another process can remove a directory first, or own it.
  await Promise.allSettled(names.map(removeIfAbandoned));
}

/** Runs `callback(directory)`. Calls that share a `taskId` are retries, and must not overlap. */
export async function withTemporaryDirectory(callback, taskId = randomUUID()) {
  await removeAbandonedDirectories(taskId);
  const directory = await mkdtemp(path.join(tmpdir(), `${NAME_PREFIX}${taskId}-`));
  try {
    return await callback(directory);
  } finally {
    await removeDirectory(directory);
  }
}
