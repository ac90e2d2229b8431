import { Linking, Platform } from 'react-native';

/** Returns the CheckRow props for a denied permission. A web page cannot open the browser's settings. */
export function getPermissionFix(t, message, openSettings = () => Linking.openSettings()) {
  if (Platform.OS === 'web') return { status: 'failed', message: t('device.check.blockedInBrowser') };
  return {
    status: 'failed',
    message,
    actions: [{ label: t('device.check.openSettings'), onPress: openSettings }],
  };
}
