import { randomUUID } from 'node:crypto';

import { escapeIdentifier } from 'pg';

import { buildDatabaseUrl } from './database-url';
import { runQuery } from './run-query';

/** Creating or dropping a database needs a connection to another one. */
const MAINTENANCE_DATABASE = process.env.PGDATABASE ?? 'postgres';

function runMaintenanceQuery(query: string, values?: string[]) {
  return runQuery(buildDatabaseUrl(MAINTENANCE_DATABASE), query, values);
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const rows = await runMaintenanceQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await runMaintenanceQuery(`CREATE DATABASE ${escapeIdentifier(name)}`);
  return buildDatabaseUrl(name);
}

export async function createTemporaryDatabase() {
  const name = `ridevane_test_${randomUUID().slice(0, 8)}`;
  return {
    url: await ensureDatabase(name),
    drop: async () => {
      await runMaintenanceQuery(`DROP DATABASE ${escapeIdentifier(name)}`);
    },
  };
}
