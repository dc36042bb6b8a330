import { createSecretKey } from 'node:crypto';
import { sql } from '../db/index.js';

export function getInstitute({ db }) {
  return db.findOne(
    sql`
      select name, logo_url, address, tax_number, time_zone, currency, phone_country, configured_at
      from institute`,
    'getInstitute',
  );
}

/** What the app and the admin site need before sign-in. */
export async function getPublicInstitute(context) {
  return {
    ...(await getInstitute(context)),
    hasPhoneSignIn: context.sms !== null,
    hasOnlinePayments: context.payments !== null,
    paymentRetentionYears: context.settings.PAYMENT_RETENTION_YEARS,
  };
}

/** The secret lives in the database, so that every node shares it without a setting. */
export async function getSigningSecret({ db }) {
  const { signingSecret } = await db.findOne(sql`select signing_secret from institute`);
  return createSecretKey(signingSecret, 'utf8');
}

export async function checkDatabase({ db }) {
  await db.execute(sql`select 1`);
}
