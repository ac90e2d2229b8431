const CREATED_AT = '2027-01-04T08:00:00Z';

export const USER_ID = 'u_maya';
export const ORG_ID = 'org_harbour';
export const CHANNEL_ID = 'ch_yard';

export function buildUser(overrides) {
  return {
    id: USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Okafor',
    callsign: 'BASE',
    photoUrl: null,
    language: 'en',
    createdAt: CREATED_AT,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildOrganisation(overrides) {
  return {
    id: ORG_ID,
    name: 'Harbour Couriers',
    plan: 'premium',
    ownerId: USER_ID,
    role: 'owner',
    memberCount: 2,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    orgId: ORG_ID,
    userId: 'u_luis',
    displayName: 'Luis Bravo',
    callsign: 'VAN7',
    photoUrl: null,
    role: 'member',
    status: 'active',
    isOnline: false,
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildChannel(overrides) {
  return {
    id: CHANNEL_ID,
    orgId: ORG_ID,
    name: 'Yard',
    isPrivate: false,
    isDispatch: false,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    onlineCount: 0,
    holderId: null,
    lastTransmission: null,
    ...overrides,
  };
}
