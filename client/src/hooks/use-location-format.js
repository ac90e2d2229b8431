import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/runtime-context';
import { createLocationFormat, usesImperialUnits } from '~/location/location-format';

/** One set of formatters per language serves every marker and row. */
const formatsByLanguage = new WeakMap();

function getLocationFormat({ i18n, adapters }, language) {
  const formats = formatsByLanguage.get(i18n) ?? {};
  formatsByLanguage.set(i18n, formats);
  formats[language] ??= createLocationFormat({
    t: i18n.getFixedT(language),
    language,
    isImperial: usesImperialUnits(adapters.locale.getRegion()),
  });
  return formats[language];
}

/** Returns the formatters of `createLocationFormat` for the app's language and the device's units. */
export function useLocationFormat() {
  const runtime = useRuntime();
  const { language } = useTranslation().i18n;
  return useMemo(() => getLocationFormat(runtime, language), [runtime, language]);
}
