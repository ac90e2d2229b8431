import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

const FALLBACK_LANGUAGE = 'en';
const RESOURCES = { en: { translation: { ...en } } };

/** Creates an i18next instance that follows the `language` setting, or the device when that is null. */
export function createI18n({ store, locale }) {
  const deviceLanguage = locale.getLanguageCodes().find((code) => code in RESOURCES) ?? FALLBACK_LANGUAGE;
  const getLanguage = () => store.getState().settings.language ?? deviceLanguage;

  const i18n = createInstance();
  i18n.use(initReactI18next).init({
    resources: RESOURCES,
    lng: getLanguage(),
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  store.subscribe(() => {
    if (getLanguage() !== i18n.language) i18n.changeLanguage(getLanguage());
  });
  return i18n;
}
