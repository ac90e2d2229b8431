import { Image } from 'react-native';
import logoImage from '../../assets/logo.png';

/** The product's logo, `size` points square. It is decorative, so show the product's name beside it. */
export function Logo({ size = 64 }) {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />;
}
