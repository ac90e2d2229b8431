import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/empty-state';

/** Replaces content that failed to load. */
export function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-off"
      title={t('ui.error.title')}
      hint={message ?? t('ui.error.hint')}
      actionLabel={t('ui.retry')}
      onAction={onRetry}
    />
  );
}
