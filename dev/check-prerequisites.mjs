import { existsSync } from 'node:fs';
import pg from 'pg';
import { DATABASE_URL, PYTHON_PATH } from './support/environment.mjs';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';
const AUTHORIZATION_ERROR_CLASS = '28';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function describeConnectionError(error, { host, port, user, database }) {
  if (error.code === UNKNOWN_DATABASE_CODE) {
    return `Database "${database}" does not exist. Run: createdb --host ${host} --port ${port} --username ${user} ${database}`;
  }
  if (error.code?.startsWith(AUTHORIZATION_ERROR_CLASS)) {
    return `PostgreSQL refused role "${user}". Set DATABASE_URL, or run as a superuser: createuser --createdb --pwprompt ${user}`;
  }
  return `Cannot connect to PostgreSQL at ${host}:${port} (${error.code ?? error.message}). Start it, or set DATABASE_URL.`;
}

if (!existsSync(PYTHON_PATH)) {
  exitWithError(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
}

if (!/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
  exitWithError('DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE.');
}

const client = new pg.Client({
  connectionString: DATABASE_URL,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
});
try {
  await client.connect();
  await client.end();
} catch (error) {
  exitWithError(describeConnectionError(error, client));
}
