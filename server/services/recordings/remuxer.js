import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@frontbench/rules/dates';

const REMUXER_PATH = fileURLToPath(new URL('./remuxer/main.js', import.meta.url));
const REMUXER_TIMEOUT_MS = 15 * MINUTE_MS;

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
