import { ApiError } from '~/api/api-error';

// Stored because a browser reloads the page, and Android may kill the app, while the provider's page shows.
const PENDING_SIGN_IN_KEY = 'walkie.pendingSignIn';
const CALLBACK_PATH = 'sign-in-callback';

/** Opens the provider's page. Resolves to the callback's parameters, or to null when there are none yet. */
export async function startProviderSignIn({ api, adapters: { signInBrowser, tokenStorage } }, providerId) {
  const { codeVerifier, codeChallenge } = await signInBrowser.createPkcePair();
  const redirectUri = signInBrowser.getRedirectUri(CALLBACK_PATH);
  const { data } = await api.post(`/auth/${providerId}/authorize`, { redirectUri, codeChallenge });
  await tokenStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify({ providerId, codeVerifier }));
  return signInBrowser.open(data.authorizationUrl, redirectUri);
}

/** Exchanges the callback's one-time `code` for a session. Only the device that started the sign-in can. */
export async function completeProviderSignIn({ api, session, i18n, adapters: { tokenStorage } }, code) {
  const pendingSignIn = JSON.parse(await tokenStorage.getItem(PENDING_SIGN_IN_KEY));
  if (!pendingSignIn) throw new ApiError({ code: 'sign_in_failed', message: 'no sign-in was started here' });

  const { providerId, codeVerifier } = pendingSignIn;
  const { data } = await api.post(`/auth/${providerId}`, { code, codeVerifier, language: i18n.language });
  await tokenStorage.removeItem(PENDING_SIGN_IN_KEY);
  await session.signIn(data.token);
}
