import { Client, type QueryResultRow } from 'pg';

import { describeDatabaseError } from './describe-database-error';
import { SetupError } from '../stack/setup-error';

/** Runs one statement on a connection of its own. */
export async function runQuery(url: string, query: string, values?: string[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    const { rows } = await client.query<QueryResultRow>(query, values);
    return rows;
  } catch (error) {
    throw new SetupError(describeDatabaseError(error as Error, client));
  } finally {
    await client.end();
  }
}
