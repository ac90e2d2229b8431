import { SwitchTrack } from '~/components/switch-track';
import { Touchable } from '~/components/touchable';

/** An on/off control. `label` is its accessibility label. */
export function Switch({ value, onValueChange, label, ...props }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className="min-h-[44px] justify-center rounded-full"
      {...props}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}
