import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getAuthorizationHeaders } from '~/api/client';
import { useRuntime } from '~/contexts/runtime-context';

/** Loads the server path `photoUrl` with the session's token, without the 11 KB of expo-image. */
export function AvatarPhoto({ photoUrl }) {
  const { session, getServerUrl } = useRuntime();
  const [photo, setPhoto] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const headers = getAuthorizationHeaders(session.getToken());
    let objectUrl;
    async function loadPhoto() {
      const response = await fetch(`${getServerUrl()}${photoUrl}`, { headers, signal: controller.signal });
      if (!response.ok) return;
      objectUrl = URL.createObjectURL(await response.blob());
      setPhoto({ photoUrl, objectUrl });
    }
    // After a failure, the initials under the photo stay visible.
    loadPhoto().catch(() => {});
    return () => {
      controller.abort();
      URL.revokeObjectURL(objectUrl);
    };
  }, [getServerUrl, photoUrl, session]);

  // A recycled list row still holds the previous member's photo.
  if (photo?.photoUrl !== photoUrl) return null;
  return <Image alt="" source={{ uri: photo.objectUrl }} style={StyleSheet.absoluteFill} />;
}
