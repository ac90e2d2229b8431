import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/banner';
import { LANGUAGES } from '~/constants/languages';
import { useLayoutDirection } from '~/contexts/direction-context';
import { useRuntime } from '~/contexts/runtime-context';

/** Offers the restart that a phone needs to mirror its layout. The user chooses when: it interrupts the radio. */
export function RestartBanner() {
  const { t, i18n } = useTranslation();
  const { adapters, persistor } = useRuntime();
  if (useLayoutDirection() === LANGUAGES[i18n.language].direction) return null;

  async function restartApp() {
    await persistor.flush();
    await adapters.locale.restartApp();
  }

  return (
    <Banner
      tone="accent"
      icon="refresh-cw"
      message={t('settings.language.restartNeeded')}
      actionLabel={t('settings.language.restart')}
      onAction={restartApp}
    />
  );
}
