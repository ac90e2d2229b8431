import { getLocales } from 'expo-localization';

/** Reports the device's languages, most preferred first, and its region and units. */
export function createLocale() {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getRegion: () => getLocales()[0],
  };
}
