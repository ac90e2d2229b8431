import { View } from 'react-native';

import { useLazyModule } from '~/hooks/use-lazy-module';

const importQrCode = () => import('react-native-qrcode-svg');

/** Loads the encoder when a code is first shown, to keep it out of the start-up JavaScript. */
export function QrCode(props) {
  const { module: library, isFailed } = useLazyModule(importQrCode);
  // The invite's code and link are shown beside it.
  if (isFailed) return null;
  return library ? (
    <library.default {...props} />
  ) : (
    <View style={{ width: props.size, height: props.size }} />
  );
}
