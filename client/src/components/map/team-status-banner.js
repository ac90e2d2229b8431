import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/banner';

/** Says over the map why it has no markers: loading, failed, offline or nobody sharing. */
export function TeamStatusBanner({ query, isEmpty }) {
  const { t } = useTranslation();

  if (query.data)
    return isEmpty ? <Banner tone="accent" icon="map-pin" message={t('map.empty.banner')} /> : null;
  if (query.isPaused) return <Banner icon="wifi-off" message={t('map.offline')} />;
  if (query.isError) {
    return (
      <Banner message={t('map.loadFailed')} actionLabel={t('ui.retry')} onAction={() => query.refetch()} />
    );
  }
  return <Banner tone="accent" icon="loader" message={t('map.loading')} />;
}
