import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

/** Reports the device's languages, most preferred first, and its region, and sets the layout direction. */
export function createLocale() {
  return {
    getLanguageCodes: () => getLocales().map((locale) => locale.languageCode),
    getRegion: () => getLocales()[0],
    /** The stored direction takes effect at the next start. */
    setLanguage(_language, direction) {
      // Without allowRTL(false), a phone in Hebrew would mirror the app's English screens.
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
    },
    getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
    restartApp: () => reloadAppAsync('The layout direction changed'),
  };
}
