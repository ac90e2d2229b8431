import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '~/components/card';
import { DashboardMap } from '~/components/dispatch/dashboard-map';
import { DashboardTalkBar } from '~/components/dispatch/dashboard-talk-bar';
import { MemberActions } from '~/components/dispatch/member-actions';
import { MemberRoster } from '~/components/dispatch/member-roster';
import { SosInbox } from '~/components/sos/sos-inbox';
import { Text } from '~/components/text';
import { PAGE_PADDING } from '~/constants/theme';
import { useDashboard } from '~/hooks/use-dashboard';

/** The map beside the SOS inbox and the members. Without `channelColumn`, PTT is a bar under the map. */
export function WideDashboard({ channelColumn }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dashboard = useDashboard();

  return (
    <MemberActions entries={dashboard.entries}>
      <View
        className="flex-1 flex-row gap-3 bg-page px-3"
        style={{ paddingTop: insets.top + PAGE_PADDING, paddingBottom: insets.bottom + PAGE_PADDING }}
      >
        {channelColumn}
        <View className="flex-1 gap-2">
          <View className="flex-1 overflow-hidden rounded-[20px]">
            <DashboardMap dashboard={dashboard} hasBackButton={!channelColumn} />
          </View>
          {channelColumn ? null : <DashboardTalkBar />}
        </View>
        <View className="w-[300px] gap-1.5 desktop:w-[320px]">
          <ScrollView className="max-h-[55%] shrink-0 grow-0">
            <SosInbox />
          </ScrollView>
          <Text variant="overline" tone="muted" role="heading" aria-level={2} className="px-1 pt-2">
            {t('dispatch.members.title', { total: dashboard.entries.length })}
          </Text>
          <Card className="flex-1 overflow-hidden pt-3">
            <MemberRoster dashboard={dashboard} />
          </Card>
        </View>
      </View>
    </MemberActions>
  );
}
