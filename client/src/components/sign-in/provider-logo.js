import Svg, { Path } from 'react-native-svg';

import { Icon } from '~/components/icon';
import { PROVIDER_LOGOS } from '~/constants/provider-logos';
import { useTheme } from '~/contexts/theme-context';

const LOGO_SIZE = 20;

/** The provider's own mark, or a key for the operator's issuer. It is decorative. */
export function ProviderLogo({ providerId }) {
  const { colors } = useTheme();
  const logo = PROVIDER_LOGOS[providerId];
  if (!logo) return <Icon name="key" size={LOGO_SIZE} />;
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={logo.viewBox} aria-hidden>
      {logo.paths.map(({ d, fill = colors.default }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Svg>
  );
}
