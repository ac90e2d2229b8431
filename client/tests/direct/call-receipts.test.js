import { createTestCalls } from '../helpers/create-test-calls';
import { OTHER_ORG_ID, PEER_ID } from '../helpers/direct-server';
import { USER_ID } from '../helpers/fixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['an incoming call', {}, ['direct.ringing', 'direct.missed']],
  ["another organisation's call", { orgId: OTHER_ORG_ID }, ['direct.ringing', 'direct.missed']],
  ['an outgoing call', { userA: USER_ID, userB: PEER_ID }, []],
])('sends the receipts of %s', async (_, fields, expectedTypes) => {
  const { http, reportState } = await createTestCalls();

  await reportState(fields);
  await reportState({ state: 'missed' });

  expect(http.getRequests('POST /push-receipts').map(({ body }) => body.type)).toEqual(expectedTypes);
});
