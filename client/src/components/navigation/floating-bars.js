import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarScrim } from '~/components/navigation/bar-scrim';
import { TabList } from '~/components/navigation/tab-list';
import { ScanBar } from '~/components/scan/scan-bar';
import { TalkBar } from '~/components/talk/talk-bar';
import { FLOATING_SHADOW, PAGE_PADDING } from '~/constants/theme';
import { useHasConsole } from '~/hooks/use-has-console';
import { useIsWide } from '~/hooks/use-is-wide';
import { useTabs } from '~/hooks/use-tabs';
import { useTalkTarget } from '~/hooks/use-talk-target';

const styles = StyleSheet.create({
  container: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
});

/** The talk bar and, on phones, the tab bar. Reports the height that they cover to `onHeightChange`. */
export function FloatingBars({ onHeightChange }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { activeTab } = useTabs();
  const target = useTalkTarget();
  const isConsole = useHasConsole() && activeTab?.name === 'admin';
  const hasTalkBar = Boolean(target) && !isConsole && !(isWide && activeTab?.hasTalkPane);
  const hasBars = hasTalkBar || !isWide;

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      {hasBars && !activeTab?.isFullBleed ? <BarScrim /> : null}
      {hasBars ? (
        <View
          className="w-full max-w-form gap-2 self-center px-3"
          style={{ marginBottom: Math.max(insets.bottom, PAGE_PADDING) }}
        >
          {hasTalkBar ? <ScanBar /> : null}
          {hasTalkBar ? <TalkBar target={target} /> : null}
          {isWide ? null : (
            <TabList
              className="h-16 flex-row rounded-[28px] bg-bar p-1.5"
              itemClassName="flex-1"
              style={FLOATING_SHADOW}
            />
          )}
        </View>
      ) : null}
    </View>
  );
}
