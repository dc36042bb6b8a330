import dotenv from 'dotenv';
import { createApp } from './app.js';
import { connectDatabase } from './db/connection.js';
import { migrateDatabase } from './db/migrate.js';
import { StartupError } from './errors.js';
import { systemClock } from './gateways/clock.js';
import { createHyperswitchPayments } from './gateways/hyperswitch.js';
import { createKannelSms } from './gateways/kannelSms.js';
import { createSmtpMail } from './gateways/smtpMail.js';
import { createStorage } from './gateways/storage.js';
import { startJobRunner } from './jobs/runner.js';
import { closeOnSignal, runMain } from './lifecycle.js';
import { createLogger } from './logger.js';
import { parseSettings } from './settings.js';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function checkProductionSettings(settings) {
  const { protocol, hostname } = new URL(settings.PUBLIC_URL);
  if (protocol !== 'https:' && !LOCAL_HOSTNAMES.includes(hostname)) {
    throw new StartupError('Set PUBLIC_URL to an https:// address.');
  }
  if (protocol === 'https:' && !settings.TLS_CERT_FILE && !settings.TRUSTED_PROXY) {
    throw new StartupError(
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUSTED_PROXY to the address of your HTTPS proxy.',
    );
  }
  if (!settings.SMTP_URL) {
    throw new StartupError('Set SMTP_URL and MAIL_FROM, which deliver sign-in codes.');
  }
}

await runMain(async () => {
  dotenv.config({ quiet: true });
  const settings = parseSettings(process.env);
  checkProductionSettings(settings);
  const logger = createLogger(settings);
  const db = await connectDatabase(settings, logger);
  await migrateDatabase(settings, db);

  const app = await createApp({
    settings,
    logger,
    db,
    clock: systemClock,
    storage: await createStorage(settings),
    mail: createSmtpMail(settings),
    sms: settings.KANNEL_URL ? createKannelSms(settings) : null,
    payments: settings.HYPERSWITCH_URL ? createHyperswitchPayments(settings) : null,
  });
  await app.listen();
  const jobRunner = await startJobRunner(app.context);
  logger.info(`Frontbench is listening at ${settings.PUBLIC_URL}`);

  closeOnSignal(async () => {
    logger.info('Frontbench is shutting down');
    await Promise.all([app.close(), jobRunner.close()]);
    await db.close();
  });
});
