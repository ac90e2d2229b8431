/** @typedef {import('~/api/generated/schema').components['schemas']['DirectSessionResponse']} DirectSession */

/**
 * @typedef {object} Call What this device knows about one direct session.
 * @property {string} id
 * @property {string} orgId
 * @property {DirectSession['kind']} kind
 * @property {DirectSession['state']} state
 * @property {string} peerId
 * @property {boolean} isIncoming
 * @property {number} ringEndsAtMs On the device's clock.
 * @property {number | null} acceptedAtMs On the device's clock.
 * @property {boolean} isLocal True when it was started or accepted on this device.
 * @property {boolean} isAccepting
 * @property {boolean} isMinimised
 * @property {'decline' | 'end' | null} closeAction The user's request that the server has yet to confirm.
 */

export const RING_TIMEOUT_MS = 30_000;

const STATE_RANKS = { ringing: 0, active: 1, declined: 2, missed: 2, ended: 2 };
const LOCAL_DEFAULTS = { isLocal: false, isAccepting: false, isMinimised: false, closeAction: null };

/** Returns true while `call`, a Call or a DirectSession, is ringing or active. */
export function isOpen({ state }) {
  return state === 'ringing' || state === 'active';
}

/** Returns the id of the party of `directSession` who is not `userId`. */
export function getPeerId({ userA, userB }, userId) {
  return userA === userId ? userB : userA;
}

/**
 * Returns `call` after the server reported `directSession`. Socket events and HTTP responses arrive in any
 * order, so a report that does not advance the state returns `call` itself.
 *
 * @param {Call | undefined} call
 * @param {DirectSession} directSession
 * @returns {Call}
 */
export function mergeReport(call, directSession, { userId, serverOffsetMs }) {
  const { id, orgId, kind, state, userB, createdAt, acceptedAt } = directSession;
  if (call && STATE_RANKS[state] <= STATE_RANKS[call.state]) return call;
  const localFields = call ?? LOCAL_DEFAULTS;
  const isAcceptedElsewhere = state === 'active' && localFields.closeAction === 'decline';
  return {
    ...localFields,
    id,
    orgId,
    kind,
    state,
    peerId: getPeerId(directSession, userId),
    isIncoming: userB === userId,
    ringEndsAtMs: Date.parse(createdAt) + RING_TIMEOUT_MS - serverOffsetMs,
    acceptedAtMs: acceptedAt ? Date.parse(acceptedAt) - serverOffsetMs : null,
    isAccepting: false,
    closeAction: isAcceptedElsewhere ? null : localFields.closeAction,
  };
}

/**
 * Returns the calls that this device presents. A call rings in every organisation, but audio flows only in
 * the selected one. An admin call takes precedence over a direct talk.
 *
 * @param {Call[]} calls
 * @returns {{incoming: Call | null, outgoing: Call | null, active: Call | null}}
 */
export function selectCalls(calls, selectedOrgId) {
  function findCall(predicate) {
    const matches = calls.filter((call) => !call.closeAction && predicate(call));
    return matches.findLast(({ kind }) => kind === 'adminCall') ?? matches.at(-1) ?? null;
  }

  return {
    incoming: findCall((call) => call.state === 'ringing' && call.isIncoming),
    outgoing: findCall((call) => call.state === 'ringing' && !call.isIncoming),
    active: findCall((call) => call.state === 'active' && call.orgId === selectedOrgId),
  };
}
