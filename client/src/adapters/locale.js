import { getLocales } from 'expo-localization';

/** Reports the device's languages, most preferred first. */
export function createLocale() {
  return { getLanguageCodes: () => getLocales().map((locale) => locale.languageCode) };
}
