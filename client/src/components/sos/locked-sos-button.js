import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeatureDialog } from '~/components/locked-feature-dialog';
import { EmergencyOptions } from '~/components/sos/emergency-options';
import { SosPill } from '~/components/sos/sos-pill';
import { Touchable } from '~/components/touchable';

/** The free plan's SOS button. It explains the lock, and offers the dialler and the user's coordinates. */
export function LockedSosButton({ isLarge }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = () => setIsOpen(true);

  return (
    <>
      {/* Someone who holds it, expecting an SOS, must learn at once that none is being sent. */}
      <Touchable
        aria-label={t('ui.locked.label', { feature: t('sos.button.text') })}
        className="rounded-full"
        onPress={openDialog}
        onLongPress={openDialog}
      >
        <SosPill isLarge={isLarge} isLocked />
      </Touchable>
      <LockedFeatureDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sos.locked.title')}
        description={t('sos.locked.description')}
      >
        <EmergencyOptions />
      </LockedFeatureDialog>
    </>
  );
}
