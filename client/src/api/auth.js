import { useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useRuntime } from '~/contexts/runtime-context';
import { updateSettings } from '~/redux/settings-slice';
import { completeProviderSignIn, startProviderSignIn } from '~/session/provider-sign-in';

import { ApiError } from './api-error';
import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['ProviderResponse']} Provider */

/** Returns the API's base URL, or null until the user has entered one. */
export function useServerUrl() {
  return useSelector(useRuntime().getServerUrl);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Provider[]>} */
export function useSignInProviders() {
  const { api } = useRuntime();
  const serverUrl = useServerUrl();
  return useQuery({
    queryKey: ['providers', serverUrl],
    queryFn: async () => (await api.get('/auth/providers')).data.items,
    enabled: serverUrl !== null,
    // A wrong server address is the likeliest cause, so the screen says so early.
    retry: 1,
  });
}

/** Asks the server to email a sign-in code to an address. */
export function useRequestSignInCode() {
  const { i18n } = useRuntime();
  return useApiMutation((api, email) => api.post('/auth/email/code', { email, language: i18n.language }));
}

/** Signs in with the credentials that the provider `providerId` takes, such as `{email, code}`. */
export function useSignIn(providerId) {
  const { api, session, i18n } = useRuntime();
  return useMutation({
    mutationFn: async (credentials) => {
      const { data } = await api.post(`/auth/${providerId}`, { ...credentials, language: i18n.language });
      await session.signIn(data.token);
    },
  });
}

/** Opens the page of the OpenID Connect provider with the given id. */
export function useStartProviderSignIn() {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (providerId) => startProviderSignIn(runtime, providerId) });
}

/** Redeems a callback's one-time `code`. It is a query, so a callback that arrives twice sends one request. */
export function useProviderCallback(code) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['providerCallback', code],
    queryFn: () => completeProviderSignIn(runtime, code).then(() => true),
    enabled: Boolean(code),
    staleTime: 'static',
  });
}

/** Saves a server address once a Push Talk Walkie server has answered there. */
export function useChangeServer() {
  const { api, store } = useRuntime();
  return useMutation({
    mutationFn: async (serverUrl) => {
      const response = await api.get('/auth/providers', { baseURL: serverUrl }).catch(() => null);
      if (!Array.isArray(response?.data?.items)) {
        throw new ApiError({ code: 'server_not_found', message: `no provider list at ${serverUrl}` });
      }
      store.dispatch(updateSettings({ serverUrl }));
    },
  });
}
