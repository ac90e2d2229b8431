import { useTranslation } from 'react-i18next';

import { Icon } from '~/components/icon';
import { SwitchTrack } from '~/components/switch-track';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { FLOATING_SHADOW } from '~/constants/theme';
import { useRuntime } from '~/contexts/runtime-context';
import { useLocationSharing } from '~/hooks/use-location-sharing';
import { useSettings } from '~/hooks/use-settings';
import { isAccessUsable } from '~/location/tracker';

/** The user's own sharing switch. Turning it on calls `onRequestConsent`. */
export function SharingToggle({ onRequestConsent }) {
  const { t } = useTranslation();
  const { locationSharing } = useRuntime();
  const { sharingOn, onDuty } = useSettings();
  const { access } = useLocationSharing();
  const isSharing = sharingOn && onDuty && isAccessUsable(access);

  function getStatusText() {
    if (!sharingOn) return t('map.sharing.label');
    if (!onDuty) return t('map.sharing.offDuty');
    return isSharing ? t('map.sharing.on') : t('map.sharing.blocked');
  }

  return (
    <Touchable
      role="switch"
      aria-checked={sharingOn}
      aria-label={getStatusText()}
      onPress={sharingOn ? locationSharing.turnOff : onRequestConsent}
      className="min-h-[48px] flex-1 flex-row items-center gap-2.5 rounded-2xl bg-bar px-3 py-1"
      style={FLOATING_SHADOW}
    >
      <Icon name="navigation" size={18} tone={isSharing ? 'accent' : 'muted'} />
      <Text maxFontSizeMultiplier={1.4} variant="label" numberOfLines={2} className="flex-1">
        {getStatusText()}
      </Text>
      <SwitchTrack value={sharingOn} />
    </Touchable>
  );
}
