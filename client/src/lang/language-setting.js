import { FALLBACK_LANGUAGE, LANGUAGES } from '~/constants/languages';
import { showToast } from '~/redux/toasts-slice';

import { loadCatalog } from './load-catalog';

/**
 * Keeps `i18n` and the layout direction on the `language` setting, or on the device's language when that
 * is null. Resolves once the current setting is applied, or has failed to download.
 */
export function followLanguageSetting({ adapters: { appState, locale, network }, i18n, store }) {
  const findDeviceLanguage = () =>
    locale.getLanguageCodes().find((code) => code in LANGUAGES) ?? FALLBACK_LANGUAGE;
  let deviceLanguage = findDeviceLanguage();
  let requestedLanguage = null;
  const getLanguage = () => store.getState().settings.language ?? deviceLanguage;

  async function applyLanguage() {
    const language = getLanguage();
    requestedLanguage = language;
    if (!i18n.hasResourceBundle(language, 'translation')) {
      try {
        i18n.addResourceBundle(language, 'translation', { ...(await loadCatalog(language)) });
      } catch {
        store.dispatch(showToast({ message: i18n.t('settings.language.loadFailed'), tone: 'error' }));
        return;
      }
    }
    if (language !== requestedLanguage) return;
    locale.setLanguage(language, LANGUAGES[language].direction);
    if (language !== i18n.language) await i18n.changeLanguage(language);
  }

  function applyChangedLanguage() {
    if (getLanguage() !== requestedLanguage) applyLanguage();
  }

  store.subscribe(applyChangedLanguage);
  // Android keeps the app running when the device's language changes.
  appState.subscribe(() => {
    deviceLanguage = findDeviceLanguage();
    applyChangedLanguage();
  });
  network.subscribe((isOnline) => isOnline && requestedLanguage !== i18n.language && applyLanguage());
  return applyLanguage();
}
