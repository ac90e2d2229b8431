import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { createDeepLinks } from './deep-links';
import { createPkcePair } from './pkce';

/** Shows a provider's sign-in page in the system browser, which returns by a deep link to `path`. */
export function createSignInBrowser() {
  return {
    createPkcePair,
    getRedirectUri: createDeepLinks().getUrl,
    /** Resolves to the deep link's query parameters, or to null when the user closed the page. */
    async open(authorizationUrl, redirectUri) {
      const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, redirectUri);
      return result.type === 'success' ? Linking.parse(result.url).queryParams : null;
    },
  };
}
