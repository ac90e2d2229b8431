import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { BroadcastControl } from '~/components/broadcast/broadcast-control';
import { LockedFeature } from '~/components/locked-feature';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { isPremium } from '~/utils/permissions';

/** The Admin tab's premium tools. */
export function DispatchSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('dispatch.title')}>
      <LockedFeature
        isLocked={!isPremium(useOrganisation())}
        title={t('dispatch.dashboard.title')}
        description={t('dispatch.dashboard.locked')}
      >
        <SettingsRow
          icon="map"
          label={t('dispatch.dashboard.title')}
          description={t('dispatch.dashboard.hint')}
          onPress={() => router.push('/dashboard')}
        />
      </LockedFeature>
      <BroadcastControl>
        <SettingsRow icon="volume-2" label={t('broadcast.title')} description={t('broadcast.hint')} />
      </BroadcastControl>
    </Section>
  );
}
