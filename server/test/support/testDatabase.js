import { randomUUID } from 'node:crypto';
import { getDatabaseUrl, withMaintenanceClient } from '../../../dev/database.js';

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase() {
  const name = `frontbench_test_${randomUUID().replaceAll('-', '')}`;
  await withMaintenanceClient((client) => client.query(`create database ${name}`));
  return {
    url: getDatabaseUrl(name),
    drop: () =>
      withMaintenanceClient((client) => client.query(`drop database ${name} with (force)`)),
  };
}
