import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/runtime-context';
import { getRegionalLocale } from '~/utils/format-time';

/** Returns the locale of dates and times: the app's language in the device's region. */
export function useDateLocale() {
  const { locale } = useRuntime().adapters;
  const { language } = useTranslation().i18n;
  return useMemo(() => getRegionalLocale(language, locale.getRegion().regionCode), [language, locale]);
}
