import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DATABASE_URL } from '../../dev/support/environment.mjs';

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

const executeMaintenanceStatement = (statement) => executeStatement(getDatabaseUrl('postgres'), statement);

/** Resolves to the rows of every table, as sorted text, by table name. */
export async function readAllRows(databaseUrl) {
  const tables = await executeStatement(databaseUrl, "SELECT * FROM pg_tables WHERE schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables) {
    const statement = `SELECT entry::text FROM ${pg.escapeIdentifier(tablename)} entry ORDER BY 1`;
    rowsByTable[tablename] = await executeStatement(databaseUrl, statement);
  }
  return rowsByTable;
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
