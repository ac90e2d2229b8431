import Feather from '@expo/vector-icons/Feather';

import { useLayoutDirection } from '~/contexts/direction-context';
import { useTheme } from '~/contexts/theme-context';

/** Icons that point along the reading direction. Media, clock and map icons keep their orientation. */
const DIRECTIONAL_ICON = /^(chevron|arrow|corner)-.*(left|right)|^(log-in|log-out|send|list|external-link)$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative Feather icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'default' }) {
  const { colors } = useTheme();
  const style = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICON.test(name) ? MIRRORED_STYLE : undefined;
  return <Feather name={name} size={size} color={colors[tone]} style={style} aria-hidden />;
}
