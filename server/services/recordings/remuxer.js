import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@frontbench/rules/dates';

const REMUXER_PATH = fileURLToPath(new URL('./remuxer/main.js', import.meta.url));
const REMUXER_TIMEOUT_MS = 15 * MINUTE_MS;

export async function withTemporaryDirectory(callback) {
  const directory = await mkdtemp(path.join(tmpdir(), 'frontbench-recording-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/**
 * Runs a command of remuxer/main.js in a child process, which keeps media parsing off the event
 * loop. Resolves to `{ videoPath, videoType, audioPath, seconds }`, or null for unplayable `input`.
 */
export async function runRemuxer(commandName, input, outputDirectory) {
  const request = JSON.stringify({ commandName, input, outputDirectory });
  // The V8 flag trades some speed for a third less peak memory.
  const nodeArguments = ['--optimize-for-size', REMUXER_PATH, request];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, {
    timeout: REMUXER_TIMEOUT_MS,
  });
  return JSON.parse(stdout);
}
