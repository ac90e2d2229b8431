import { createErrorHandler } from '../fakes/http';
import { ORG_ID, USER_ID } from './fixtures';

export const PEER_ID = 'u_luis';
export const SESSION_ID = 'ds_1';
export const OTHER_ORG_ID = 'org_riders';

/** By default, a call from the other member that starts to ring at the fake clock's initial time. */
export function buildDirectSession(overrides) {
  return {
    id: SESSION_ID,
    orgId: ORG_ID,
    userA: PEER_ID,
    userB: USER_ID,
    kind: 'direct',
    state: 'ringing',
    createdAt: '2027-01-11T09:00:00Z',
    acceptedAt: null,
    endedAt: null,
    ...overrides,
  };
}

/** The server's direct-session routes over a Map. It sends no socket events: the test delivers those. */
export function createDirectServer(initialSessions = []) {
  const sessions = new Map(initialSessions.map((session) => [session.id, session]));
  const isOpen = ({ state }) => ['ringing', 'active'].includes(state);

  /** Creates or changes the session `patch.id`, and returns it. */
  function saveSession(patch) {
    const previous = sessions.get(patch.id ?? SESSION_ID);
    const session = buildDirectSession({ ...previous, ...patch });
    if (session.state === 'active') session.acceptedAt = session.createdAt;
    if (!isOpen(session)) session.endedAt = session.createdAt;
    sessions.set(session.id, session);
    return session;
  }

  function changeState(nextStates) {
    return ({ params: { id } }) => {
      const state = nextStates[sessions.get(id).state];
      return state ? saveSession({ id, state }) : createErrorHandler(409, 'direct_session_not_ringing')();
    };
  }

  const routes = {
    'GET /orgs/:orgId/direct-sessions': () => ({ items: [...sessions.values()], unseenMissedCount: 0 }),
    'POST /orgs/:orgId/direct-sessions': ({ params: { orgId }, body: { userId, kind } }) =>
      [...sessions.values()].find(isOpen) ?? saveSession({ orgId, userA: USER_ID, userB: userId, kind }),
    'GET /direct-sessions/:id': ({ params: { id } }) => sessions.get(id),
    'GET /direct-sessions/:id/transmissions': { items: [] },
    'POST /direct-sessions/:id/accept': changeState({ ringing: 'active', active: 'active' }),
    'POST /direct-sessions/:id/decline': changeState({ ringing: 'declined', declined: 'declined' }),
    'POST /direct-sessions/:id/end': ({ params: { id } }) => {
      const session = sessions.get(id);
      const state = { active: 'ended', ringing: session.userB === USER_ID ? 'declined' : 'missed' }[
        session.state
      ];
      return state ? saveSession({ id, state }) : session;
    },
  };

  return { routes, saveSession, getState: (id = SESSION_ID) => sessions.get(id)?.state };
}
