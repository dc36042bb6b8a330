import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import pg from 'pg';
import { createConnectionError } from '../server/db/connection.js';
import { StartupError } from '../server/errors.js';
import { parseDatabaseSettings } from '../server/settings.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost/frontbench_dev';
const UNDEFINED_DATABASE_CODE = '3D000';

dotenv.config({ path: fileURLToPath(new URL('../.env', import.meta.url)), quiet: true });

/** DATABASE_URL or the local default, optionally pointed at `databaseName` on the same server. */
export function getDatabaseUrl(databaseName) {
  const environment = { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
  const url = new URL(parseDatabaseSettings(environment).DATABASE_URL);
  // pg has no default user name when USER is unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

/** Calls `callback` with a client of the server's maintenance database. */
export async function withMaintenanceClient(callback) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(error);
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseName) {
  await withMaintenanceClient(async (client) => {
    try {
      await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
    } catch (error) {
      throw new StartupError(
        `Cannot create the database ${databaseName} (${error.message}): create it yourself or set DATABASE_URL.`,
      );
    }
  });
}

export async function createDatabaseIfMissing(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) throw createConnectionError(error);
    await createDatabase(client.database);
  }
}
