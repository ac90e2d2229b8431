import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDirectSessions } from '~/api/direct-sessions';
import { useOrganisation } from '~/api/organisations';
import { Icon } from '~/components/icon';
import { TabBadge } from '~/components/navigation/tab-badge';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useTabs } from '~/hooks/use-tabs';

/** The tab buttons, shared by the tab bar and the navigation rail. */
export function TabList({ className, itemClassName, style }) {
  const { t } = useTranslation();
  const { tabs, activeTab, openTab } = useTabs();
  const missedCount = useDirectSessions(useOrganisation().id).data?.unseenMissedCount ?? 0;

  return (
    <View role="tablist" aria-label={t('navigation.label')} className={className} style={style}>
      {tabs.map((tab) => {
        const isActive = tab === activeTab;
        const tone = isActive ? 'accent' : 'muted';
        const hasBadge = tab.name === 'direct' && missedCount > 0;
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            aria-label={hasBadge ? t('direct.tabWithMissed', { count: missedCount }) : tab.getLabel(t)}
            onPress={() => openTab(tab)}
            className={`items-center justify-center gap-0.5 rounded-[22px] ${isActive ? 'bg-tint' : ''} ${itemClassName}`}
          >
            <View>
              <Icon name={tab.icon} size={22} tone={tone} />
              {hasBadge ? <TabBadge count={missedCount} /> : null}
            </View>
            <Text
              variant="small"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="font-semibold"
            >
              {tab.getLabel(t)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
