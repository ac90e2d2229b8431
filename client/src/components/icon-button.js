import { Icon } from '~/components/icon';
import { Touchable } from '~/components/touchable';
import { FLOATING_SHADOW } from '~/constants/theme';

const VARIANT_CLASSES = {
  card: 'bg-card',
  plain: '',
  tint: 'bg-tint',
  floating: 'bg-bar',
  primary: 'bg-primary',
};

/** A round 44-point button. `label` is its accessibility label. */
export function IconButton({ icon, label, variant = 'card', tone, iconSize = 20, className = '', ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${className}`}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={tone ?? (variant === 'tint' ? 'accent' : 'default')} />
    </Touchable>
  );
}
