import { useState } from 'react';

import { OptionPicker } from '~/components/option-picker';
import { SettingsRow } from '~/components/settings-row';
import { useSetting } from '~/hooks/use-setting';

/** A row that shows the device setting `name` and opens a sheet of its `options`. */
export function SettingPicker({ name, icon, label, options }) {
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SettingsRow icon={icon} label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}
