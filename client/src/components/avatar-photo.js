import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { getAuthorizationHeaders } from '~/api/client';
import { useRuntime } from '~/contexts/runtime-context';

/** Loads the server path `photoUrl` with the session's token, and fills its parent. It stays off the disk. */
export function AvatarPhoto({ photoUrl }) {
  const { session, getServerUrl } = useRuntime();
  // In the browser, expo-image fetches again whenever the identity of `source` changes.
  const source = useMemo(
    () => ({ uri: `${getServerUrl()}${photoUrl}`, headers: getAuthorizationHeaders(session.getToken()) }),
    [getServerUrl, photoUrl, session],
  );

  return (
    <Image
      alt=""
      source={source}
      cachePolicy="memory"
      recyclingKey={photoUrl}
      transition={120}
      style={StyleSheet.absoluteFill}
    />
  );
}
