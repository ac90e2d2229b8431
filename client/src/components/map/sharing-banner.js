import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/banner';
import { useRuntime } from '~/contexts/runtime-context';
import { useLocationSharing } from '~/hooks/use-location-sharing';
import { useSettings } from '~/hooks/use-settings';

/** Says what keeps the user's location from their team, with the action that fixes it. */
export function SharingBanner() {
  const { t } = useTranslation();
  const { locationSharing, adapters } = useRuntime();
  const { sharingOn, onDuty } = useSettings();
  const { access, isStalled } = useLocationSharing();
  const { openSettings } = adapters.location;
  const createSettingsProps = (message) => ({
    message,
    actionLabel: t('map.access.openSettings'),
    onAction: () => openSettings(access),
  });

  function getBannerProps() {
    // A refusal is shown with sharing off too, because distances and SOS need the permission as well.
    if (access === 'denied') {
      return openSettings
        ? createSettingsProps(t('map.access.denied'))
        : {
            message: t('map.access.deniedWeb'),
            actionLabel: t('ui.retry'),
            onAction: locationSharing.restart,
          };
    }
    if (!sharingOn || !onDuty) return null;
    if (access === 'servicesOff') return createSettingsProps(t('map.access.servicesOff'));
    if (access === 'undetermined') {
      const onAction = locationSharing.requestAccess;
      return { message: t('map.access.undetermined'), actionLabel: t('map.access.allow'), onAction };
    }
    if (access === 'approximate') return createSettingsProps(t('map.access.approximate'));
    if (isStalled) {
      return {
        message: t('map.stalled.banner'),
        actionLabel: t('ui.retry'),
        onAction: locationSharing.restart,
      };
    }
    return access === 'whileInUse' ? createSettingsProps(t('map.access.whileInUse')) : null;
  }

  const bannerProps = getBannerProps();
  return bannerProps && <Banner {...bannerProps} />;
}
