import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { runMain } from '../server/lifecycle.js';
import { getNetworkOptions, startDevServer } from './startDevServer.js';

await runMain(async () => {
  const { isLan, bindAddress, hostname } = getNetworkOptions();
  const appPort = await getPort({ port: portNumbers(8081, 8099) });
  const adminPort = await getPort({ port: portNumbers(5173, 5199) });
  const appOrigin = `http://${hostname}:${appPort}`;
  const adminOrigin = `http://${hostname}:${adminPort}`;

  const server = await startDevServer({ '/app': appOrigin, '/admin': adminOrigin });
  const serverUrl = server.settings.PUBLIC_URL;
  console.log(`App           ${appOrigin}/app/`);
  if (isLan) console.log(`Expo Go       exp://${hostname}:${appPort}`);
  console.log(`Admin site    ${adminOrigin}/admin/`);

  const { result } = concurrently(
    [
      {
        name: 'app',
        command: `npm run --silent dev -w mobile -- --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
        env: { EXPO_PUBLIC_SERVER_URL: serverUrl },
      },
      {
        name: 'admin',
        command: `npm run --silent dev -w admin -- --port ${adminPort} --host ${bindAddress}`,
        env: { VITE_SERVER_URL: serverUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  const [outcome] = await Promise.allSettled([result]);
  await server.close();
  process.exit(outcome.status === 'fulfilled' ? 0 : 1);
});
