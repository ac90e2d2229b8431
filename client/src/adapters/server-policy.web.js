/** By default, the API is on the origin that serves the app. */
export function createServerPolicy() {
  return { defaultUrl: process.env.EXPO_PUBLIC_API_URL || window.location.origin, isCleartextAllowed: false };
}
