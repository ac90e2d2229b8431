import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/empty-state';
import { Screen } from '~/components/screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title={t('errors.page.title')}
        hint={t('errors.page.hint')}
        actionLabel={t('errors.page.action')}
        onAction={() => router.dismissTo('/')}
      />
    </Screen>
  );
}
