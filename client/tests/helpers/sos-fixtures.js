import { CHANNEL_ID, ORG_ID, USER_ID } from './fixtures';

/** The time at which the fake clock starts. */
const NOW = '2027-01-11T09:00:00.000Z';

export const ALERTS_ROUTE = '/orgs/:orgId/sos-alerts';
export const ALERT_ROUTE = `${ALERTS_ROUTE}/:alertId`;
export const ACKNOWLEDGED = { state: 'acknowledged', ackByName: 'Jo Novak', acknowledgedAt: NOW, version: 2 };
export const RESOLVED = {
  ...ACKNOWLEDGED,
  state: 'resolved',
  resolvedByName: 'Jo Novak',
  closedAt: NOW,
  version: 3,
};
export const CANCELLED = { state: 'cancelled', closedAt: NOW, version: 2 };

export function buildAlert(overrides) {
  return {
    id: 'alert-1',
    orgId: ORG_ID,
    organisationName: 'Harbour Couriers',
    userId: 'u_luis',
    sender: { displayName: 'Luis Bravo', callsign: 'VAN7', photoUrl: null },
    channelKey: CHANNEL_ID,
    channelName: 'Yard',
    lat: null,
    lng: null,
    accuracyM: null,
    locatedAt: null,
    note: '',
    state: 'open',
    ackBy: null,
    ackByName: null,
    acknowledgedAt: null,
    resolvedBy: null,
    resolvedByName: null,
    closedAt: null,
    createdAt: NOW,
    receivedAt: NOW,
    cancellableUntil: '2027-01-11T09:00:10.000Z',
    updatedAt: NOW,
    version: 1,
    serverTime: NOW,
    ...overrides,
  };
}

/** Returns a route handler that answers with the signed-in user's alert, changed by `overrides`. */
export function answerWithOwnAlert(overrides) {
  return ({ params, body }) =>
    buildAlert({
      id: params.alertId ?? body.id,
      userId: USER_ID,
      lat: body?.lat ?? null,
      lng: body?.lng ?? null,
      ...overrides,
    });
}

/** The routes of a server that accepts everything about the signed-in user's alert. */
export const ACCEPTING_ROUTES = {
  [`POST ${ALERTS_ROUTE}`]: answerWithOwnAlert(),
  [`GET ${ALERT_ROUTE}`]: answerWithOwnAlert(),
  [`PATCH ${ALERT_ROUTE}`]: answerWithOwnAlert(),
  [`POST ${ALERT_ROUTE}/cancel`]: answerWithOwnAlert(CANCELLED),
};
