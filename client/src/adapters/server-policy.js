/** The server that the app uses until the user enters another, and whether `http://` is accepted. */
export function createServerPolicy() {
  return { defaultUrl: process.env.EXPO_PUBLIC_API_URL, isCleartextAllowed: false };
}
