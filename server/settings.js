import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { StartupError } from './errors.js';

const optionalText = z.string().optional();

function createIntegerSetting(min, max) {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function createHttpUrlSetting(example) {
  return z
    .url({ protocol: /^https?$/, error: `an address such as ${example}` })
    .transform((url) => url.replace(/\/+$/, ''));
}

// Each error text completes the sentence "Set NAME to …".
const settingsSchema = z.object({
  DATABASE_URL: z
    .string('a PostgreSQL address such as postgres://user:password@localhost/frontbench')
    .regex(/^postgres(ql)?:\/\//, 'an address that starts with postgres://'),
  DATABASE_POOL_SIZE: createIntegerSetting(4, 200).default(12),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSetting(1, 65535).default(4000),
  PUBLIC_URL: createHttpUrlSetting('https://learn.example.org'),
  ALLOWED_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .pipe(z.array(createHttpUrlSetting('https://app.example.org')))
    .default([]),
  TLS_CERT_FILE: optionalText,
  TLS_KEY_FILE: optionalText,
  TRUSTED_PROXY: optionalText,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  FILES_DIR: z.string().default('.data/files'),
  S3_ENDPOINT: createHttpUrlSetting('https://files.example.org').optional(),
  S3_BUCKET: optionalText,
  S3_ACCESS_KEY: optionalText,
  S3_SECRET_KEY: optionalText,
  S3_REGION: z.string().default('us-east-1'),
  MEDIA_PORT: createIntegerSetting(1, 65000).default(40000),
  MEDIA_WORKERS: createIntegerSetting(1, 64).default(Math.min(availableParallelism(), 8)),
  MEDIA_PUBLIC_IP: z.union([z.ipv4(), z.ipv6()], 'an IP address').optional(),
  TURN_URL: optionalText,
  TURN_SECRET: optionalText,
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'an address such as smtps://user:password@example.org' })
    .optional(),
  MAIL_FROM: optionalText,
  KANNEL_URL: createHttpUrlSetting('http://localhost:13013').optional(),
  KANNEL_USERNAME: optionalText,
  KANNEL_PASSWORD: optionalText,
  KANNEL_SENDER: optionalText,
  KANNEL_SMPP_TLVS: z
    .string()
    .regex(/^\w+=\w+(&\w+=\w+)*$/, 'pairs such as dlt_entity_id=1101&dlt_template_id=1107')
    .optional(),
  HYPERSWITCH_URL: createHttpUrlSetting('https://pay.example.org').optional(),
  HYPERSWITCH_API_KEY: optionalText,
  HYPERSWITCH_WEBHOOK_KEY: optionalText,
  HYPERSWITCH_PROFILE_ID: optionalText,
  PAYMENT_RETENTION_YEARS: createIntegerSetting(1, 100).default(8),
});

// The settings of a group are either all set or all unset.
const SETTING_GROUPS = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  ['TURN_URL', 'TURN_SECRET'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['KANNEL_URL', 'KANNEL_USERNAME', 'KANNEL_PASSWORD', 'KANNEL_SENDER'],
  ['HYPERSWITCH_URL', 'HYPERSWITCH_API_KEY', 'HYPERSWITCH_WEBHOOK_KEY'],
];

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!error) return data;
  const [issue] = error.issues;
  throw new StartupError(`Set ${issue.path[0]} to ${issue.message}.`);
}

export function parseSettings(environment) {
  const settings = parseEnvironment(settingsSchema, environment);
  for (const group of SETTING_GROUPS) {
    const setName = group.find((name) => settings[name]);
    const missingName = group.find((name) => !settings[name]);
    if (setName && missingName) {
      throw new StartupError(`Set ${missingName} as well, or remove ${setName}.`);
    }
  }
  return settings;
}

/** For scripts that need the database and no other setting. */
export function parseDatabaseSettings(environment) {
  const schema = settingsSchema.pick({
    DATABASE_URL: true,
    DATABASE_POOL_SIZE: true,
    LOG_LEVEL: true,
  });
  return parseEnvironment(schema, environment);
}
