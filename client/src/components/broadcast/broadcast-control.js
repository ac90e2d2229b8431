import { cloneElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { BottomSheet } from '~/components/bottom-sheet';
import { BroadcastPane } from '~/components/broadcast/broadcast-pane';
import { LockedFeature } from '~/components/locked-feature';
import { isPremium } from '~/utils/permissions';

/** Makes its one pressable child open the broadcast sheet, or explain the lock on the free plan. */
export function BroadcastControl({ children }) {
  const { t } = useTranslation();
  const isLocked = !isPremium(useOrganisation());
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && isLocked) setIsOpen(false);

  return (
    <>
      <LockedFeature isLocked={isLocked} title={t('broadcast.title')} description={t('broadcast.locked')}>
        {cloneElement(children, { onPress: () => setIsOpen(true) })}
      </LockedFeature>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('broadcast.title')}>
        {isOpen ? <BroadcastPane /> : null}
      </BottomSheet>
    </>
  );
}
