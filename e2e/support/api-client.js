import { randomBytes } from 'node:crypto';

/** Returns an address that no other test uses. */
export function createEmailAddress() {
  return `user-${randomBytes(5).toString('hex')}@example.com`;
}

/** Returns the HTTP client with which tests prepare users and organisations. */
export function createApiClient(apiUrl) {
  function createRequester(token) {
    /** Resolves to `{ status, body }`, whatever the status. */
    async function sendRequest(method, path, body) {
      const response = await fetch(apiUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
        body: body && JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, body: text ? JSON.parse(text) : null };
    }

    const bindMethod = (method) => async (path, body) => {
      const response = await sendRequest(method, path, body);
      if (response.status >= 400) {
        throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
      }
      return response.body;
    };

    return {
      sendRequest,
      get: bindMethod('GET'),
      post: bindMethod('POST'),
      put: bindMethod('PUT'),
      patch: bindMethod('PATCH'),
      delete: bindMethod('DELETE'),
    };
  }

  const anonymous = createRequester();

  /** Resolves to the user, with `token` and request methods. Without `displayName` the user has no profile. */
  async function createUser({ email = createEmailAddress(), displayName, callsign } = {}) {
    const { token } = await anonymous.post('/auth/dev', { email });
    const requester = createRequester(token);
    const user = await (displayName ? requester.put('/me', { displayName, callsign }) : requester.get('/me'));
    return { ...user, email, token, ...requester };
  }

  /**
   * Creates an organisation with its users and channels. The first of `users` is the owner.
   * @param {{ name?: string, plan?: string, users: { displayName: string, callsign?: string, role?: string }[],
   *   channels?: { name: string, isPrivate?: boolean }[] }} options
   * @returns {Promise<{ org: object, users: object[], channels: object[] }>} Each user also has `orgId`.
   */
  async function createTeam({
    name = 'Harbour Couriers',
    plan = 'free',
    users,
    channels = [{ name: 'Yard' }],
  }) {
    const [owner, ...members] = await Promise.all(users.map(createUser));
    const { id: orgId } = await owner.post('/orgs', { name });
    const org = await owner.patch(`/orgs/${orgId}`, { plan });
    for (const [index, member] of members.entries()) {
      const { code } = await owner.post('/invites', {
        orgId,
        role: users[index + 1].role ?? 'member',
        usesLeft: 1,
      });
      await member.post('/orgs/join', { code });
    }
    const createdChannels = [];
    for (const channel of channels) {
      createdChannels.push(await owner.post(`/orgs/${orgId}/channels`, { isPrivate: false, ...channel }));
    }
    return { org, users: [owner, ...members].map((user) => ({ ...user, orgId })), channels: createdChannels };
  }

  return { ...anonymous, createUser, createTeam };
}
