import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChannelMembers } from '~/api/channel-members';
import { useTransmissions } from '~/api/transmissions';
import { Card } from '~/components/card';
import { SegmentedControl } from '~/components/segmented-control';
import { ChannelMemberList } from '~/components/talk/channel-member-list';
import { PanelQueryState } from '~/components/talk/panel-query-state';
import { RecentList } from '~/components/talk/recent-list';

/** Banners can leave the panel less height than its tabs and one row need. */
const MIN_VISIBLE_HEIGHT = 88;

/** The talk screen's Recent and Members lists. Memoised, because its parent renders when speech starts. */
export const ChannelPanel = memo(function ChannelPanel({ channelId }) {
  const { t } = useTranslation();
  const [listName, setListName] = useState('recent');
  const [isTooShort, setIsTooShort] = useState(false);
  const transmissionsQuery = useTransmissions(channelId);
  const membersQuery = useChannelMembers(channelId);
  const membersLabel = membersQuery.data
    ? t('talk.members.titleWithTotal', { total: membersQuery.data.length })
    : t('talk.members.title');

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen under another one in the stack measures 0.
    if (layout.height > 0) setIsTooShort(layout.height < MIN_VISIBLE_HEIGHT);
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <Card className={`flex-1 overflow-hidden ${isTooShort ? 'hidden' : ''}`}>
        <View className="px-2 pb-1 pt-2">
          <SegmentedControl
            label={t('talk.panelLabel')}
            value={listName}
            onChange={setListName}
            options={[
              { value: 'recent', label: t('talk.recent.title') },
              { value: 'members', label: membersLabel },
            ]}
          />
        </View>
        {listName === 'recent' ? (
          <RecentList channelKey={channelId} query={transmissionsQuery} />
        ) : (
          <PanelQueryState query={membersQuery}>
            {(members) => <ChannelMemberList channelId={channelId} members={members} />}
          </PanelQueryState>
        )}
      </Card>
    </View>
  );
});
