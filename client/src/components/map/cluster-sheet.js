import { useTranslation } from 'react-i18next';

import { BottomSheet } from '~/components/bottom-sheet';
import { MemberLocationRow } from '~/components/map/member-location-row';

/** Lists the members of a cluster that zooming cannot separate. */
export function ClusterSheet({ entries, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectMember(userId) {
    onClose();
    onSelect(userId);
  }

  return (
    <BottomSheet isOpen onClose={onClose} title={t('map.clusterLabel', { count: entries.length })}>
      {entries.map((entry) => (
        <MemberLocationRow key={entry.userId} entry={entry} onSelect={selectMember} />
      ))}
    </BottomSheet>
  );
}
