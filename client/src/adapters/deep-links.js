import Constants from 'expo-constants';

/** Builds links that open the phone app. `Linking.createURL` depends on the platform and on Metro's address. */
export function createDeepLinks() {
  return { getUrl: (path) => `${Constants.expoConfig.scheme}://${path}` };
}
