import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DragArea } from '~/components/gestures/drag-area';
import { IconButton } from '~/components/icon-button';
import { Text } from '~/components/text';
import { PAGE_PADDING } from '~/constants/theme';
import { useIsWide } from '~/hooks/use-is-wide';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 64;

/** The card of a BottomSheet. Dragging its header down calls `onClose`. */
export function SheetPanel({ title, onClose, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 180 }));
  }, [offset]);

  return (
    <Animated.View style={[{ flexShrink: 1 }, offsetStyle]}>
      <View className={`shrink bg-card ${isWide ? 'rounded-[20px]' : 'rounded-t-[28px]'}`}>
        <DragArea
          onDrag={(distance) => offset.set(Math.max(0, distance))}
          onRelease={(distance) => (distance > DISMISS_DISTANCE ? onClose() : offset.set(withTiming(0)))}
        >
          <View collapsable={false} className="pe-2 ps-5 pt-2">
            {isWide ? null : <View className="me-3 h-1 w-10 self-center rounded-full bg-control" />}
            <View className="flex-row items-center">
              <Text variant="title" role="heading" aria-level={2} numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" variant="plain" tone="muted" label={t('ui.close')} onPress={onClose} />
            </View>
          </View>
        </DragArea>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-2 px-3 pt-1" style={{ paddingBottom: insets.bottom + PAGE_PADDING }}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
