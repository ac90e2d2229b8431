import { createPkcePair } from './pkce';

/** Leaves for a provider's sign-in page, which loads the app again at `path`. */
export function createSignInBrowser() {
  return {
    createPkcePair,
    getRedirectUri: (path) => `${window.location.origin}/${path}`,
    async open(authorizationUrl) {
      window.location.assign(authorizationUrl);
      return null;
    },
  };
}
