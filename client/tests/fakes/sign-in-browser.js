export function createFakeSignInBrowser() {
  return {
    createPkcePair: async () => ({ codeVerifier: 'verifier', codeChallenge: 'challenge' }),
    getRedirectUri: (path) => `pushtalkwalkie://${path}`,
    open: jest.fn(async () => null),
  };
}
