import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '~/contexts/theme-context';

/** A decorative Feather icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'default' }) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[tone]} aria-hidden />;
}
