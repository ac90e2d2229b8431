import { updateSettings } from '~/redux/settings-slice';
import { createRuntime } from '~/runtime';
import { SESSION_STORAGE_KEY } from '~/session/session';

import { createFakeAdapters } from '../fakes';
import { buildChannel, buildMember, buildOrganisation, buildUser } from './fixtures';

export const TOKEN = 'session-token';

/** Starts the real runtime on fake adapters, by default signed in as the owner of one organisation. */
export async function createTestRuntime({
  isSignedIn = true,
  user = buildUser(),
  organisation = buildOrganisation(),
  members = [
    buildMember({
      userId: user.id,
      displayName: user.displayName,
      callsign: user.callsign,
      role: organisation?.role,
    }),
    buildMember(),
  ],
  channels = [buildChannel()],
  routes = {},
  settings = {},
  adapters: adapterOverrides = {},
} = {}) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  adapters.http.setRoutes({
    'POST /auth/refresh': { token: TOKEN },
    'POST /devices': null,
    'PUT /me/language': null,
    'POST /push-receipts': null,
    'GET /orgs/:orgId/direct-sessions': { items: [], unseenMissedCount: 0 },
    'GET /me': user,
    'GET /me/sos-alerts': { items: [] },
    'GET /orgs': { items: organisation ? [organisation] : [] },
    'GET /orgs/:orgId/members': { items: members },
    'GET /orgs/:orgId/channels': { items: channels },
    'GET /channels/:channelId/transmissions': { items: [] },
  });
  adapters.http.setRoutes(routes);
  if (isSignedIn) {
    const credentials = { token: TOKEN, userId: user.id, serverUrl: adapters.serverPolicy.defaultUrl };
    await adapters.tokenStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(credentials));
  }

  const runtime = createRuntime(adapters);
  await runtime.ready;
  const selectedOrgId = isSignedIn && organisation ? organisation.id : null;
  runtime.store.dispatch(updateSettings({ selectedOrgId, ...settings }));
  return { runtime, adapters, http: adapters.http };
}
