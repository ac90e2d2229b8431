/** A phone in `languageCodes`. As on a phone, a new direction applies only after `restartApp`. */
export function createFakeLocale({ languageCodes = ['en'] } = {}) {
  let storedDirection = 'ltr';
  let layoutDirection = 'ltr';
  return {
    getLanguageCodes: () => languageCodes,
    getRegion: () => ({ regionCode: 'DE', measurementSystem: 'metric' }),
    setLanguage(_language, direction) {
      storedDirection = direction;
    },
    getLayoutDirection: () => layoutDirection,
    async restartApp() {
      layoutDirection = storedDirection;
    },
  };
}
