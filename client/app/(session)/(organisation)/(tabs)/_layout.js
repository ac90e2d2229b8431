import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';

import { FloatingBars } from '~/components/navigation/floating-bars';
import { FloatingBarsHeightContext } from '~/contexts/floating-bars-context';
import { useTheme } from '~/contexts/theme-context';

export default function TabsLayout() {
  const { colors } = useTheme();
  const [barsHeight, setBarsHeight] = useState(0);

  return (
    <FloatingBarsHeightContext.Provider value={barsHeight}>
      <Tabs
        backBehavior="history"
        tabBar={() => <FloatingBars onHeightChange={setBarsHeight} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.page } }}
      />
    </FloatingBarsHeightContext.Provider>
  );
}
