import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/contexts/runtime-context';
import { getEmergencyNumber } from '~/utils/emergency';

/** Returns the `label` and `onPress` of a button that opens the dialler with the region's emergency number. */
export function useEmergencyCall() {
  const { t } = useTranslation();
  const { dialler, locale } = useRuntime().adapters;
  const [hasFailed, setHasFailed] = useState(false);
  const number = getEmergencyNumber(locale.getRegion().regionCode);

  return {
    label: hasFailed ? t('sos.emergency.callFailed', { number }) : t('sos.emergency.call', { number }),
    onPress: () => dialler.open(number).catch(() => setHasFailed(true)),
  };
}
