/**
 * Opens sockets with the token in a header, which React Native's third argument allows.
 * @returns {import('~/audio/adapter-types').SocketAdapter}
 */
export function createSocketFactory() {
  return {
    open: ({ url, token, protocols }) =>
      new WebSocket(url, protocols, { headers: { Authorization: `Bearer ${token}` } }),
  };
}
