import { networkInterfaces } from 'node:os';
import { Router } from 'express';
import { StartupError } from '../server/errors.js';
import { startJobRunner } from '../server/jobs/runner.js';
import { parseSettings } from '../server/settings.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './database.js';
import { loadDemoInstitute } from './demo/index.js';
import { createAppWithStandIns } from './createAppWithStandIns.js';
import { restoreGatewayPayments } from './paymentGateway/restorePayments.js';

/** Loopback by default. With --lan, the address that a phone on the local network can reach. */
export function getNetworkOptions() {
  if (!process.argv.includes('--lan')) {
    return { isLan: false, bindAddress: '127.0.0.1', hostname: 'localhost' };
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new StartupError('Connect to a network, or run without --lan.');
  return { isLan: true, bindAddress: '0.0.0.0', hostname: lanInterface.address };
}

/** Sends links such as PUBLIC_URL/app/ to the development server of that site. */
function createSiteRedirects(siteOrigins) {
  return Object.entries(siteOrigins).map(([sitePath, origin]) =>
    Router().use(sitePath, (request, response) => response.redirect(origin + request.originalUrl)),
  );
}

/** `siteOrigins` maps a site's path to the origin that serves it in place of its build. */
export async function startDevServer(siteOrigins = {}) {
  const { bindAddress, hostname } = getNetworkOptions();
  const settings = parseSettings({
    HOST: bindAddress,
    PUBLIC_URL: `http://${hostname}:${process.env.PORT || 4000}`,
    FILES_DIR: '.data/dev-files',
    LOG_LEVEL: 'warn',
    ALLOWED_ORIGINS: Object.values(siteOrigins).join(','),
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const server = await createAppWithStandIns(settings, {}, createSiteRedirects(siteOrigins));
  await loadDemoInstitute(server.context);
  await restoreGatewayPayments(server);
  await server.listen();
  const jobRunner = await startJobRunner(server.context);

  console.log(`API           ${settings.PUBLIC_URL}`);
  console.log(`Mail and SMS  ${settings.PUBLIC_URL}/dev/inbox`);
  console.log('Test logins   dev/accounts.json');

  async function close() {
    await jobRunner.close();
    await server.close();
  }

  return { settings, close };
}
