import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { OptionPicker } from '~/components/option-picker';
import { SettingsRow } from '~/components/settings-row';
import { SHARE_INTERVALS_SEC } from '~/constants/location';
import { useSettings } from '~/hooks/use-settings';
import { updateSettings } from '~/redux/settings-slice';

/** The setting for how often this device reports its location. */
export function ShareIntervalRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { shareIntervalSec } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const descriptions = [t('map.interval.fast'), t('map.interval.balanced'), t('map.interval.slow')];

  return (
    <>
      <SettingsRow
        icon="navigation"
        label={t('map.interval.label')}
        value={t('map.interval.value', { value: shareIntervalSec })}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('map.interval.label')}
        options={SHARE_INTERVALS_SEC.map((value, index) => ({
          value,
          label: t('map.interval.value', { value }),
          description: descriptions[index],
        }))}
        value={shareIntervalSec}
        onChange={(value) => dispatch(updateSettings({ shareIntervalSec: value }))}
      />
    </>
  );
}
