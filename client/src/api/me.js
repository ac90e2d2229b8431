import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';
import { useSession } from '~/hooks/use-session';
import { removeUserSosEntries } from '~/redux/sos-queue-slice';
import { showToast } from '~/redux/toasts-slice';

import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['UserResponse']} User */

const EXPORT_FILE_NAME = 'push-talk-walkie-data.json';
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the query options for the signed-in user. */
export function getMeQuery(api) {
  return { queryKey: ['me'], queryFn: async () => (await api.get('/me')).data };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<User>} */
export function useMe() {
  const { status } = useSession();
  return useQuery({ ...getMeQuery(useRuntime().api), enabled: status === 'signedIn' });
}

/** Saves `{displayName, callsign}`. */
export function useUpdateProfile() {
  return useApiMutation((api, profile) => api.put('/me', profile), { invalidates: ['me', 'members'] });
}

function uploadPhoto(api, photo) {
  const form = new FormData();
  form.append('file', photo);
  return api.put('/me/photo', form, { timeout: PHOTO_UPLOAD_TIMEOUT_MS });
}

/** Uploads a photo from the picker adapter, or removes the photo when given null. */
export function useUpdatePhoto() {
  return useApiMutation((api, photo) => (photo ? uploadPhoto(api, photo) : api.delete('/me/photo')), {
    invalidates: ['me', 'members'],
  });
}

/** Downloads the user's data and hands it to the device as a JSON file. */
export function useExportData() {
  const { api, adapters } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.get('/me/export');
      await adapters.sharing.saveJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
  });
}

/** Deletes the account, and with it the session on this device. */
export function useDeleteAccount() {
  const { api, session, store, i18n } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const { userId } = session.getSnapshot();
      await api.delete('/me');
      store.dispatch(removeUserSosEntries(userId));
      await session.expire();
      store.dispatch(showToast({ message: i18n.t('account.delete.done'), tone: 'success' }));
    },
  });
}
