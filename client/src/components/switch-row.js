import { SettingsRow } from '~/components/settings-row';
import { SwitchTrack } from '~/components/switch-track';

/** A SettingsRow that is one switch: a press anywhere on the row toggles it. */
export function SwitchRow({ label, description, value, onValueChange, ...props }) {
  return (
    <SettingsRow
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      label={label}
      description={description}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...props}
    />
  );
}
