import { getLocales } from 'expo-localization';

/** Reports the browser's languages and region. A new direction applies at once, so nothing restarts. */
export function createLocale() {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getRegion: () => getLocales()[0],
    setLanguage(language, direction) {
      document.documentElement.lang = language;
      document.documentElement.dir = direction;
    },
    getLayoutDirection: () => document.documentElement.dir || 'ltr',
  };
}
