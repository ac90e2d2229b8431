import { SwitchRow } from '~/components/switch-row';
import { useSetting } from '~/hooks/use-setting';

/** A SwitchRow bound to the boolean device setting `name`. */
export function SettingSwitch({ name, ...props }) {
  const [value, setValue] = useSetting(name);
  return <SwitchRow value={value} onValueChange={setValue} {...props} />;
}
