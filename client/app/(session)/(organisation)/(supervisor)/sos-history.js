import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { useSosHistory } from '~/api/sos-alerts';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';
import { HistoryRow } from '~/components/sos/history-row';

const renderRow = (alert) => <HistoryRow alert={alert} />;

export default function SosHistoryScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const historyQuery = useSosHistory(organisation.id);

  const header = <Header title={t('sos.history.title')} subtitle={organisation.name} backHref="/admin" />;
  const emptyState = (
    <EmptyState icon="shield" title={t('sos.history.emptyTitle')} hint={t('sos.history.emptyHint')} />
  );

  return (
    <Screen scroll={false} header={header}>
      <QueryState query={historyQuery} isEmpty={(alerts) => alerts.length === 0} empty={emptyState}>
        {(alerts) => <RowList data={alerts} keyExtractor={({ id }) => id} renderRow={renderRow} />}
      </QueryState>
    </Screen>
  );
}
