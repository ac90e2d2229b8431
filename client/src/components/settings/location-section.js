import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareIntervalRow } from '~/components/map/share-interval-row';
import { SharingBanner } from '~/components/map/sharing-banner';
import { SharingConsentSheet } from '~/components/map/sharing-consent-sheet';
import { Section } from '~/components/section';
import { SwitchRow } from '~/components/switch-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useSettings } from '~/hooks/use-settings';

/** The user's own location sharing. Turning it on asks for consent first. */
export function LocationSection() {
  const { t } = useTranslation();
  const { locationSharing } = useRuntime();
  const { sharingOn, onDuty } = useSettings();
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  return (
    <Section title={t('settings.location')}>
      <SwitchRow
        icon="map-pin"
        label={t('map.sharing.label')}
        description={sharingOn && !onDuty ? t('map.sharing.offDuty') : undefined}
        value={sharingOn}
        onValueChange={(isOn) => (isOn ? setIsConsentOpen(true) : locationSharing.turnOff())}
      />
      {sharingOn ? <SharingBanner /> : null}
      <ShareIntervalRow />
      <SharingConsentSheet isOpen={isConsentOpen} onClose={() => setIsConsentOpen(false)} />
    </Section>
  );
}
