import { StartupError } from './errors.js';

/** Runs a process's `main`, printing a StartupError as its message alone. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= runMain(close).then(() => process.exit(0));
    });
  }
}
