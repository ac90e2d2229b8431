import { useController } from 'react-hook-form';

import { SwitchRow } from '~/components/switch-row';

/** A SwitchRow bound to the react-hook-form field `name`. */
export function FormSwitchRow({ control, name, ...props }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onValueChange={field.onChange} {...props} />;
}
