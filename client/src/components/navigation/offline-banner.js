import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useRuntime } from '~/contexts/runtime-context';

/** The full-width "No connection" strip. It extends under the status bar. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="bg-warning-fill"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style="dark" />
      <View className="flex-row items-center gap-2 ps-4">
        <Icon name="wifi-off" size={16} tone="onWarning" />
        <Text variant="label" tone="onWarning" role="alert" className="flex-1">
          {t('navigation.offline')}
        </Text>
        <Touchable onPress={() => radio.reconnect()} className="min-h-[44px] justify-center px-4">
          <Text variant="label" tone="onWarning" className="underline">
            {t('navigation.reconnect')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}
