import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

const FILL_CLASSES = { danger: 'bg-danger-fill', receiving: 'bg-receiving-fill', slate: 'bg-slate' };

/** A full-width SOS status with optional `children` as actions. The first one extends under the status bar. */
export function StatusStrip({ fill, icon, title, detail, isFirst = true, onPress, children }) {
  const insets = useSafeAreaInsets();

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="region"
      aria-label={title}
      className={FILL_CLASSES[fill]}
      style={{ paddingTop: isFirst ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isFirst ? <StatusBar style="light" /> : null}
      <View className="w-full max-w-form self-center">
        <Touchable onPress={onPress} className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
          <Icon name={icon} size={22} tone="onFill" />
          <View className="flex-1">
            <Text
              variant="heading"
              tone="onFill"
              aria-live="assertive"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            <Text variant="caption" tone="onFill" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {detail}
            </Text>
          </View>
          <Icon name="chevron-right" tone="onFill" />
        </Touchable>
        {children ? <View className="flex-row flex-wrap gap-1.5 px-3 pb-2">{children}</View> : null}
      </View>
    </View>
  );
}
