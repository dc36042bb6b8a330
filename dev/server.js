import { closeOnSignal, runMain } from '../server/lifecycle.js';
import { startDevServer } from './startDevServer.js';

await runMain(async () => {
  const server = await startDevServer();
  closeOnSignal(server.close);
});
