import { IMAGE_TYPES } from '@frontbench/rules/files';
import moment from 'moment-timezone';
import { sql, withTransaction } from '../../db/index.js';
import { ValidationError } from '../../errors.js';
import { recordAuditEntry } from '../audit.js';
import { canChangeCurrency } from '../fees/summaries.js';
import { replaceAttachments } from '../files/attachments.js';
import { getInstitute, getPublicInstitute } from '../institute.js';

// The institute is a single row without an id, so its attachment uses the nil UUID.
const INSTITUTE_RECORD = { type: 'institute', id: '00000000-0000-0000-0000-000000000000' };
const COUNTRY_TIME_ZONES = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
const TIME_ZONES = [...new Set(['UTC', ...COUNTRY_TIME_ZONES])].sort();

/** moment-timezone can list a zone that is newer than the runtime's ICU data. */
function isSupportedTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return TIME_ZONES.includes(timeZone);
  } catch {
    return false;
  }
}

export async function getSettingsOptions(context) {
  return { timeZones: TIME_ZONES, canChangeCurrency: await canChangeCurrency(context) };
}

export function updateInstitute(context, admin, input) {
  const { name, address, taxNumber, timeZone, currency, phoneCountry } = input;
  if (!isSupportedTimeZone(timeZone)) {
    throw new ValidationError('This time zone is not supported. Choose another.', 'timeZone');
  }
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`select from institute for update`);
    const previous = await getInstitute(transaction);
    if (currency !== previous.currency) {
      if (!(await canChangeCurrency(transaction))) {
        throw new ValidationError('The currency cannot change once fees are set up.', 'currency');
      }
      const summary = `Changed the currency from ${previous.currency} to ${currency}`;
      await recordAuditEntry(transaction, admin, { category: 'money', summary });
    }
    await transaction.db.execute(sql`
      update institute set
        name = ${name}, address = ${address}, tax_number = ${taxNumber}, time_zone = ${timeZone},
        currency = ${currency}, phone_country = ${phoneCountry},
        configured_at = coalesce(configured_at, ${context.clock.now()})`);
    return getPublicInstitute(transaction);
  });
}

export function updateLogo(context, admin, { logoUrl }) {
  return withTransaction(context, async (transaction) => {
    await transaction.db.execute(sql`update institute set logo_url = ${logoUrl}`);
    const fileUrls = logoUrl ? [logoUrl] : [];
    await replaceAttachments(transaction, admin, INSTITUTE_RECORD, fileUrls, {
      types: IMAGE_TYPES,
    });
    return getPublicInstitute(transaction);
  });
}
