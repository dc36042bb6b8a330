import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { createRequiredTextField, createTextField, nameField } from './fields.js';
import { fileUrlField } from './files.js';

export const PHONE_COUNTRIES = getCountries();
export const CURRENCIES = Intl.supportedValuesOf('currency');

export const instituteSchema = z.object({
  name: nameField,
  address: createTextField(300).default(''),
  taxNumber: createTextField(40).default(''),
  timeZone: createRequiredTextField(60, 'Choose a time zone.'),
  currency: z.enum(CURRENCIES, 'Choose a currency.'),
  phoneCountry: z.enum(PHONE_COUNTRIES, 'Choose a country.'),
});

export const logoSchema = z.object({ logoUrl: fileUrlField.nullable() });

/** An E.164 `phone` as it is dialled from the institute: "098765 43210", or "+44 20 7946 0958". */
export function formatPhoneNumber(phone, { phoneCountry }) {
  const number = phone && parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.format(number.country === phoneCountry ? 'NATIONAL' : 'INTERNATIONAL');
}
