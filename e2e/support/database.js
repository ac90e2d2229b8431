import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DATABASE_URL } from '../../dev/support/environment.mjs';

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceStatement(statement) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty, randomly named database on the server that `DATABASE_URL` names. */
export async function createDatabase() {
  const databaseName = `walkie_e2e_${randomBytes(6).toString('hex')}`;
  await executeMaintenanceStatement(`CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => executeMaintenanceStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
