import { DatabaseError } from 'pg';

const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

interface ConnectionTarget {
  host: string;
  port: number;
  user?: string;
}

const LINUX_COMMANDS = { start: 'sudo service postgresql start', asAdmin: 'sudo -u postgres ' };
// Homebrew makes the OS user the superuser, and names its services by version.
const MACOS_COMMANDS = {
  start: 'brew services start "$(brew list --formula | grep ^postgresql | tail -1)"',
  asAdmin: 'PGUSER="$USER" ',
};

/** One line that names the problem and the command that fixes it. */
export function describeDatabaseError(
  error: Error,
  { host, port, user = '' }: ConnectionTarget,
  platform = process.platform,
): string {
  const { start, asAdmin } = platform === 'darwin' ? MACOS_COMMANDS : LINUX_COMMANDS;
  const serverError = error instanceof DatabaseError ? error : null;

  if (serverError?.code === INSUFFICIENT_PRIVILEGE && serverError.routine === 'createdb') {
    return `The PostgreSQL role "${user}" may not create databases. Run: ${asAdmin}psql -d postgres -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  if (serverError?.code === INSUFFICIENT_PRIVILEGE) {
    const authority = host.startsWith('/') ? '' : `${user}:PASSWORD@${host}:${port}`;
    return `The PostgreSQL role "${user}" may not use this database. To get one of its own, run: export DATABASE_URL=postgresql://${authority}/ridevane_${user}`;
  }
  // Failed peer authentication has the same code as a missing role, and messages are translated.
  if (serverError?.routine === 'InitializeSessionUserId') {
    return `PostgreSQL has no login role "${user}". Run: ${asAdmin}createuser --createdb ${user}`;
  }
  if (
    serverError?.code?.startsWith(INVALID_AUTHORIZATION_CLASS) ||
    error.message.startsWith('SASL')
  ) {
    return `PostgreSQL did not authenticate the role "${user}". Run: export DATABASE_URL=postgresql://${user}:PASSWORD@localhost:${port}`;
  }
  if (serverError) return `PostgreSQL reported an error: ${serverError.message}`;
  return `PostgreSQL is unreachable at ${host}, port ${port}. Set DATABASE_URL, or run: ${start}`;
}
