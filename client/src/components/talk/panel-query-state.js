import { useTranslation } from 'react-i18next';

import { QueryState } from '~/components/query-state';
import { SkeletonRows } from '~/components/skeleton-rows';
import { PanelMessage } from '~/components/talk/panel-message';

/** A QueryState whose loading, offline and error states fit the talk screen's small panel. */
export function PanelQueryState({ query, ...props }) {
  const { t } = useTranslation();

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonRows count={2} />}
      offline={<PanelMessage title={t('ui.offline.hint')} />}
      error={
        <PanelMessage
          title={t('ui.error.title')}
          actionLabel={t('ui.retry')}
          onAction={() => query.refetch()}
        />
      }
      {...props}
    />
  );
}
