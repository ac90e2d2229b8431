import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/empty-state';
import { ErrorState } from '~/components/error-state';
import { SkeletonRows } from '~/components/skeleton-rows';

/** Renders `children(data)` for a react-query result, or its loading, offline, error or empty state. */
export function QueryState({ query, isEmpty, empty, skeleton = <SkeletonRows />, offline, error, children }) {
  const { t } = useTranslation();

  // Cached data takes precedence over a failed refetch.
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (query.isPaused)
    return (
      offline ?? <EmptyState icon="wifi-off" title={t('ui.offline.title')} hint={t('ui.offline.hint')} />
    );
  if (query.isError) return error ?? <ErrorState onRetry={() => query.refetch()} />;
  return skeleton;
}
