import { useTranslation } from 'react-i18next';

import { SettingPicker } from '~/components/settings/setting-picker';
import { SHARE_INTERVALS_SEC } from '~/constants/location';

/** The setting for how often this device reports its location. */
export function ShareIntervalRow() {
  const { t } = useTranslation();
  const descriptions = [t('map.interval.fast'), t('map.interval.balanced'), t('map.interval.slow')];

  return (
    <SettingPicker
      name="shareIntervalSec"
      icon="clock"
      label={t('map.interval.label')}
      options={SHARE_INTERVALS_SEC.map((value, index) => ({
        value,
        label: t('map.interval.value', { value }),
        description: descriptions[index],
      }))}
    />
  );
}
