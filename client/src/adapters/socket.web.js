/**
 * Opens sockets with the token in a subprotocol, because a browser cannot set a handshake header.
 * @returns {import('~/audio/adapter-types').SocketAdapter}
 */
export function createSocketFactory() {
  return { open: ({ url, token, protocols }) => new WebSocket(url, [...protocols, `bearer.${token}`]) };
}
