import { userInfo } from 'node:os';

import { Client } from 'pg';
import { expect, test } from 'vitest';

import { buildDatabaseUrl, getConfiguredDatabaseName } from './database-url';

test.each([{}, { PGHOST: '', PGUSER: '' }])(
  'connects as the OS user on the local socket with the variables %o',
  (environment) => {
    const { host, user, database } = new Client(buildDatabaseUrl('rides', environment));
    expect(host).toMatch(/^\//);
    expect({ user, database }).toEqual({ user: userInfo().username, database: 'rides' });
  },
);

test('honours PGHOST and PGUSER', () => {
  const client = new Client(buildDatabaseUrl('rides', { PGHOST: 'db.example', PGUSER: 'app' }));
  expect(client).toMatchObject({ host: 'db.example', user: 'app' });
});

test('replaces only the database of DATABASE_URL', () => {
  const environment = { DATABASE_URL: 'postgres://app@db.example:6432/main', PGHOST: 'other' };
  expect(buildDatabaseUrl('rides', environment)).toBe('postgres://app@db.example:6432/rides');
});

test.each([
  ['postgres://db.example/main', 'main'],
  ['postgres://db.example', null],
  [undefined, null],
])('the database name of %s is %s', (DATABASE_URL, expectedName) => {
  expect(getConfiguredDatabaseName({ DATABASE_URL })).toBe(expectedName);
});

test('explains a DATABASE_URL that is not a PostgreSQL URL', () => {
  expect(() => buildDatabaseUrl('rides', { DATABASE_URL: 'mysql://db.example/main' })).toThrow(
    'unset DATABASE_URL',
  );
});
