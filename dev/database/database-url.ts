import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { omitBy } from 'es-toolkit';

import type { Environment } from '../../server/src/config.ts';
import { SetupError } from '../stack/setup-error';

/** Debian's default, then that of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'] as const;

function findSocketDirectory(port = '5432'): string {
  const hasSocket = (directory: string) => existsSync(`${directory}/.s.PGSQL.${port}`);
  const platformDefault = SOCKET_DIRECTORIES[process.platform === 'darwin' ? 1 : 0];
  return SOCKET_DIRECTORIES.find(hasSocket) ?? platformDefault;
}

function parseDatabaseUrl({ DATABASE_URL = '' }: Environment): URL {
  const url = URL.parse(DATABASE_URL === '' ? 'postgresql://' : DATABASE_URL);
  if (url?.protocol.startsWith('postgres')) return url;
  throw new SetupError(
    'DATABASE_URL is not of the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE. To use the local server, run: unset DATABASE_URL',
  );
}

/** The database that DATABASE_URL names, if any. */
export function getConfiguredDatabaseName(environment: Environment = process.env): string | null {
  return decodeURIComponent(parseDatabaseUrl(environment).pathname.slice(1)) || null;
}

/**
 * The URL of `databaseName` on the server at DATABASE_URL. What that leaves open defaults as in
 * psql: PG* variables, then the local socket and the OS user. node-postgres reads the variables
 * itself, but its own defaults are TCP and $USER.
 */
export function buildDatabaseUrl(
  databaseName: string,
  environment: Environment = process.env,
): string {
  const { PGHOST, PGPORT, PGUSER } = omitBy(environment, (value) => value === '');
  const url = parseDatabaseUrl(environment);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  if (url.hostname === '' && !url.searchParams.has('host')) {
    url.searchParams.set('host', PGHOST ?? findSocketDirectory(PGPORT));
  }
  if (url.username === '' && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  return url.href;
}
