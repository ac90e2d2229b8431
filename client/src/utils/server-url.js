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

/** Returns true when `serverUrl` uses TLS, or the entry point's `serverPolicy` does not require it. */
export function isServerUrlAllowed(serverUrl, serverPolicy) {
  return serverUrl.startsWith('https://') || serverPolicy.isCleartextAllowed;
}

/** Returns the API's base URL: `savedUrl`, or else the policy's default, or null when neither is allowed. */
export function selectServerUrl(savedUrl, serverPolicy) {
  const serverUrls = [savedUrl, serverPolicy.defaultUrl].map((text) => text && parseServerUrl(text));
  return serverUrls.find((serverUrl) => serverUrl && isServerUrlAllowed(serverUrl, serverPolicy)) ?? null;
}
