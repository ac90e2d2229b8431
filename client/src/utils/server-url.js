const PRIVATE_HOST =
  /^(localhost|[\w-]+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** Returns a typed address as a base URL, with `https://` unless a scheme was typed; null when it is unusable. */
export function parseServerUrl(text) {
  const address = text.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    if (!['http:', 'https:'].includes(url.protocol) || url.username || /\s/.test(address)) return null;
    return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
  } catch {
    return null;
  }
}

/** Returns true when `serverUrl` uses TLS, or is on the local network as in development. */
export function isSecureServerUrl(serverUrl) {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'https:' || PRIVATE_HOST.test(hostname);
}
