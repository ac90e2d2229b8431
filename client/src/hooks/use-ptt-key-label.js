import { useTranslation } from 'react-i18next';

import { getKeyKind } from '~/device/key-mapping';
import { useSettings } from '~/hooks/use-settings';

/** Returns the name of the mapped key or, without one, of the paired Bluetooth button, or null. */
export function usePttKeyLabel({ includesBleButton = true } = {}) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { pttKeyCode: keyCode, pttKeyName, bleButton } = settings;

  switch (getKeyKind(settings)) {
    case 'headset':
      return t('device.key.names.headset');
    case 'broadcast':
      return t('device.key.names.broadcast');
    case 'media':
      return t('device.key.names.media', { keyCode });
    case 'key':
      return t('device.key.names.key', { keyCode });
    case 'keyboard':
      return t('device.key.names.keyboard', { keyName: formatKeyName(pttKeyName) || keyCode });
    default:
      return includesBleButton ? (bleButton?.name ?? null) : null;
  }
}

/** Turns a `KeyboardEvent.code` such as "KeyT" or "ControlRight" into "T" or "Control Right". */
function formatKeyName(code) {
  return code.replace(/^(Key|Digit)/, '').replace(/([a-z])([A-Z0-9])/g, '$1 $2');
}
