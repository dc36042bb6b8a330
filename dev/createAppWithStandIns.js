import { createApp } from '../server/app.js';
import { connectDatabase } from '../server/db/connection.js';
import { migrateDatabase } from '../server/db/migrate.js';
import { systemClock } from '../server/gateways/clock.js';
import { createStorage } from '../server/gateways/storage.js';
import { createLogger } from '../server/logger.js';
import { createInbox } from './inbox.js';
import { startPaymentGateway } from './paymentGateway/index.js';

/** Builds the real app with stand-in gateways. `overrides` replaces any of its dependencies. */
export async function createAppWithStandIns(settings, overrides = {}, extraRouters = []) {
  const logger = overrides.logger ?? createLogger(settings);
  const db = await connectDatabase(settings, logger);
  await migrateDatabase(settings, db);
  const inbox = createInbox();
  const paymentGateway = await startPaymentGateway(settings);

  const dependencies = {
    settings,
    logger,
    db,
    clock: systemClock,
    storage: await createStorage(settings),
    mail: inbox.mail,
    sms: inbox.sms,
    payments: paymentGateway.payments,
    ...overrides,
  };
  const app = await createApp(dependencies, [inbox.router, ...extraRouters]);

  async function close() {
    await app.close();
    await paymentGateway.close();
    await db.close();
  }

  return { ...app, inbox, paymentGateway, close };
}
