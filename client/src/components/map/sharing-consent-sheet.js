import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useOrganisation } from '~/api/organisations';
import { BottomSheet } from '~/components/bottom-sheet';
import { Button } from '~/components/button';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useErrorToast } from '~/hooks/use-error-toast';
import { isPremium } from '~/utils/permissions';

/** Says who will see the user's location, and turns sharing on when they agree. */
export function SharingConsentSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { locationSharing } = useRuntime();
  const organisation = useOrganisation();
  const showErrorToast = useErrorToast();
  const points = [
    { icon: 'users', text: t('map.consent.audience', { organisation: organisation.name }) },
    {
      icon: 'activity',
      text: isPremium(organisation) ? t('map.consent.trailPremium') : t('map.consent.trailFree'),
    },
    {
      icon: 'smartphone',
      text: Platform.OS === 'web' ? t('map.consent.backgroundWeb') : t('map.consent.background'),
    },
    { icon: 'shield', text: t('map.consent.control') },
  ];

  function startSharing() {
    onClose();
    locationSharing.turnOn().catch(showErrorToast);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('map.consent.title')}>
      <View className="gap-3 px-2 pb-3">
        {points.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <IconTile icon={icon} size={40} />
            <Text variant="callout" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
      </View>
      <Button icon="navigation" label={t('map.consent.confirm')} onPress={startSharing} />
      <Button variant="ghost" label={t('map.consent.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
