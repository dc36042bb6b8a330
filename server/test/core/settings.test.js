import { connectDatabase } from '../../db/connection.js';
import { createLogger } from '../../logger.js';
import { parseSettings } from '../../settings.js';
import { reservePort } from '../support/ports.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://app@localhost/frontbench',
  PUBLIC_URL: 'https://learn.example.org/',
};

test('an empty value counts as unset', () => {
  expect(parseSettings({ ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(4000);
});

test('a trailing slash is dropped from an address', () => {
  expect(parseSettings(VALID_ENVIRONMENT).PUBLIC_URL).toBe('https://learn.example.org');
});

test.each([
  [{ PORT: 'eighty' }, 'Set PORT to a whole number from 1 to 65535.'],
  [
    { DATABASE_URL: 'mysql://localhost' },
    'Set DATABASE_URL to an address that starts with postgres://.',
  ],
  [{ PUBLIC_URL: 'learn' }, 'Set PUBLIC_URL to an address such as https://learn.example.org.'],
  [{ SMTP_URL: 'smtp://localhost' }, 'Set MAIL_FROM as well, or remove SMTP_URL.'],
])('%j is refused in one sentence', (overrides, expectedMessage) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('an unreachable database is reported with what to check', async () => {
  const DATABASE_URL = `postgres://app@127.0.0.1:${await reservePort()}/frontbench`;
  const settings = parseSettings({ ...VALID_ENVIRONMENT, DATABASE_URL });

  await expect(connectDatabase(settings, createLogger(settings))).rejects.toThrow(
    /^Cannot connect to PostgreSQL .*DATABASE_URL is right\.$/,
  );
});
