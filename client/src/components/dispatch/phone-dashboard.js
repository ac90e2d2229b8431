import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DashboardMap, TOOLBAR_HEIGHT } from '~/components/dispatch/dashboard-map';
import { DashboardTalkBar } from '~/components/dispatch/dashboard-talk-bar';
import { MemberActions } from '~/components/dispatch/member-actions';
import { RosterSheet } from '~/components/dispatch/roster-sheet';
import { PAGE_PADDING } from '~/constants/theme';
import { useDashboard } from '~/hooks/use-dashboard';

const COLLAPSED_HEIGHT = 56;
const PEEK_INDEX = 1;
const PEEK_HEIGHT_SHARE = 0.36;

/** The full-screen map, with the members in a bottom sheet and PTT under it. */
export function PhoneDashboard() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const dashboard = useDashboard();
  const [chosenIndex, setChosenIndex] = useState(PEEK_INDEX);
  const restingHeights = [COLLAPSED_HEIGHT, Math.round(height * PEEK_HEIGHT_SHARE)];
  // The selected member's card replaces the sheet, which returns when the card closes.
  const snapIndex = dashboard.selectedEntry ? 0 : chosenIndex;

  function handleSnap(index) {
    if (index === snapIndex) return;
    dashboard.selectMember(null);
    setChosenIndex(index);
  }

  return (
    <MemberActions entries={dashboard.entries}>
      <View className="flex-1 overflow-hidden">
        <DashboardMap
          hasBackButton
          dashboard={dashboard}
          topInset={insets.top}
          bottomInset={restingHeights[Math.min(snapIndex, PEEK_INDEX)]}
        />
        <RosterSheet
          dashboard={dashboard}
          restingHeights={restingHeights}
          topInset={insets.top + TOOLBAR_HEIGHT}
          snapIndex={snapIndex}
          onSnap={handleSnap}
        />
      </View>
      <View className="bg-card px-3 pt-1" style={{ paddingBottom: Math.max(insets.bottom, PAGE_PADDING) }}>
        <DashboardTalkBar />
      </View>
    </MemberActions>
  );
}
