import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, LANGUAGES } from '~/constants/languages';
import { isolateValue, markDirection } from '~/utils/bidi';

import * as en from './en';

/** Creates an i18next instance in English. `followLanguageSetting` loads and selects other languages. */
export function createI18n() {
  const i18n = createInstance();
  const getDirection = () => LANGUAGES[i18n.language].direction;

  i18n
    .use(initReactI18next)
    .use({ type: 'postProcessor', name: 'bidi', process: (text) => markDirection(text, getDirection()) })
    .init({
      resources: { en: { translation: { ...en } } },
      lng: FALLBACK_LANGUAGE,
      fallbackLng: FALLBACK_LANGUAGE,
      initAsync: false,
      postProcess: 'bidi',
      // React renders strings as text, so values need no HTML escaping. `{{- url}}` skips the isolation.
      interpolation: { escape: (value) => isolateValue(value, getDirection()) },
    });
  return i18n;
}
