import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/empty-state';
import { Screen } from '~/components/screen';
import { useRuntime } from '~/contexts/runtime-context';
import { ThemeProvider } from '~/contexts/theme-context';
import { useSettings } from '~/hooks/use-settings';

/** Replaces the app's screens after a render error. The radio runs outside React, so it keeps playing. */
export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  const { crashReporter } = useRuntime().adapters;
  const { theme } = useSettings();

  useEffect(() => {
    crashReporter.reportError('Rendering a screen', error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider preference={theme}>
      <Screen>
        <EmptyState
          icon="alert-triangle"
          title={t('errors.crash.title')}
          hint={t('errors.crash.hint')}
          actionLabel={t('ui.retry')}
          onAction={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
