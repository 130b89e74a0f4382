import { DatabaseError } from 'pg';
import { expect, test } from 'vitest';

import { describeDatabaseError } from './describe-database-error';

const TARGET = { host: '/var/run/postgresql', port: 5432, user: 'app' };

function createServerError(code: string, routine: string) {
  return Object.assign(new DatabaseError('', 0, 'error'), { code, routine });
}

const ERRORS = {
  'an unreachable server': new Error('connect ENOENT'),
  'a missing role': createServerError('28000', 'InitializeSessionUserId'),
  'a wrong password': createServerError('28P01', 'auth_failed'),
  'a role without CREATEDB': createServerError('42501', 'createdb'),
  "another role's database": createServerError('42501', 'aclcheck_error'),
};

test.each([
  ['an unreachable server', 'linux', 'sudo service postgresql start'],
  ['an unreachable server', 'darwin', 'brew services start'],
  ['a missing role', 'linux', 'sudo -u postgres createuser --createdb app'],
  ['a missing role', 'darwin', 'PGUSER="$USER" createuser --createdb app'],
  ['a wrong password', 'linux', 'export DATABASE_URL='],
  ['a role without CREATEDB', 'linux', `psql -d postgres -c 'ALTER ROLE "app" CREATEDB'`],
  ["another role's database", 'linux', 'export DATABASE_URL=postgresql:///ridevane_app'],
] as const)('%s on %s gives the command "%s"', (problem, platform, expectedCommand) => {
  expect(describeDatabaseError(ERRORS[problem], TARGET, platform)).toContain(expectedCommand);
});
