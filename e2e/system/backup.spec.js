import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { createApiClient } from '../support/api-client.js';
import { startApiServer } from '../support/api-server.js';
import { createDatabase, readAllRows } from '../support/database.js';
import { expect, test as base, provideService, WORKER_SCOPE } from '../support/fixtures.js';
import { uploadFixes } from '../support/location-fixes.js';
import { runServerModule } from '../support/processes.js';

const SESSION_SECRET = randomBytes(32).toString('hex');
const PHOTO = readFileSync(path.join(ROOT_DIRECTORY, 'client/assets/icon.png'));

const test = base.extend({
  apiServer: [
    async ({ databaseUrl }, use) =>
      provideService(await startApiServer({ DATABASE_URL: databaseUrl, SESSION_SECRET }), use),
    WORKER_SCOPE,
  ],
  launchOptions: [{}, WORKER_SCOPE],
  emptyDatabaseUrl: async ({}, use) => {
    const database = await createDatabase();
    await use(database.url);
    await database.drop();
  },
});

async function createData(server) {
  const { org, users } = await createApiClient(server.url).createTeam({
    plan: 'premium',
    users: [{ displayName: 'Zoë 李' }, { displayName: 'Luis Bravo' }],
    channels: [{ name: 'Yard' }, { name: 'Leads', isPrivate: true }],
  });
  const [user] = users;
  const body = new FormData();
  body.set('file', new Blob([PHOTO]), 'photo.png');
  await fetch(`${server.url}/me/photo`, { method: 'PUT', headers: getHeaders(user), body });
  await uploadFixes(user, [{ eastM: 0, northM: 0, ageS: 0 }]);
  await user.post(`/orgs/${org.id}/sos-alerts`, { id: randomUUID(), note: 'Flat tyre' });
  return user;
}

const getHeaders = (user) => ({ Authorization: `Bearer ${user.token}` });

async function fetchPhoto(server, user) {
  const response = await fetch(`${server.url}/users/${user.id}/photo`, { headers: getHeaders(user) });
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  return Buffer.from(await response.arrayBuffer());
}

const runTool = (command, ...args) => execFileSync(command, args);

test('a backup restored into an empty database gives the same rows, photos and schema', async ({
  apiServer: sourceServer,
  databaseUrl,
  emptyDatabaseUrl,
}, testInfo) => {
  const user = await createData(sourceServer);
  await expect.poll(async () => (await readAllRows(databaseUrl)).push_outbox).toEqual([]);
  const [dumpPath, archivePath] = [testInfo.outputPath('walkie.dump'), testInfo.outputPath('uploads.tar')];

  // The commands of docs/operations.md.
  runTool('pg_dump', '--format=custom', `--file=${dumpPath}`, databaseUrl);
  runTool('tar', '-cf', archivePath, '-C', sourceServer.uploadDirectory, '.');
  runTool('pg_restore', '--no-owner', '--single-transaction', `--dbname=${emptyDatabaseUrl}`, dumpPath);

  const restoredRows = await readAllRows(emptyDatabaseUrl);
  expect(restoredRows.users).toHaveLength(2);
  expect(restoredRows).toEqual(await readAllRows(databaseUrl));
  expect(runServerModule(['alembic', 'check'], emptyDatabaseUrl)).toContain('No new upgrade operations');
  const environment = { DATABASE_URL: emptyDatabaseUrl, SESSION_SECRET, PUBLIC_URL: 'https://example.com' };
  await provideService(await startApiServer(environment, 'walkie.main'), async (restoredServer) => {
    runTool('tar', '-xf', archivePath, '-C', restoredServer.uploadDirectory);

    expect(await fetchPhoto(restoredServer, user)).toEqual(await fetchPhoto(sourceServer, user));
  });
});
