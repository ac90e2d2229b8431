import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '~/components/badge';
import { MemberRoster } from '~/components/dispatch/member-roster';
import { Icon } from '~/components/icon';
import { SosInbox } from '~/components/sos/sos-inbox';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { hasProblem } from '~/dispatch/dashboard-entries';
import { useSheetScrollView } from '~/hooks/use-sheet-scroll-view';

/** The sheet's header, which also moves it without a drag, and its list. */
export function RosterSheetContent({
  dashboard,
  headerHeight,
  isExpanded,
  onExpand,
  onCollapse,
  wrapHeader = (header) => header,
}) {
  const { t } = useTranslation();
  const SheetScrollView = useSheetScrollView();
  const { entries, hasAlerts } = dashboard;
  const problemCount = entries.filter(hasProblem).length;

  return (
    <View className="flex-1 rounded-t-[28px] bg-card">
      {wrapHeader(
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={isExpanded ? t('dispatch.members.collapse') : t('dispatch.members.expand')}
          onPress={isExpanded ? onCollapse : onExpand}
          className="rounded-t-[28px] px-4 pt-2"
          style={{ height: headerHeight }}
        >
          <View className="h-1 w-10 self-center rounded-full bg-control" />
          <View className="flex-1 flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
              {t('dispatch.members.title', { total: entries.length })}
            </Text>
            {problemCount > 0 ? (
              <Badge
                tone={hasAlerts ? 'danger' : 'warning'}
                label={t('dispatch.members.problems', { count: problemCount })}
              />
            ) : null}
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} tone="muted" />
          </View>
        </Touchable>,
      )}
      <MemberRoster
        dashboard={dashboard}
        onSearchFocus={onExpand}
        renderScrollComponent={SheetScrollView}
        listHeader={
          hasAlerts ? (
            <View className="px-3 pb-2">
              <SosInbox />
            </View>
          ) : null
        }
      />
    </View>
  );
}
