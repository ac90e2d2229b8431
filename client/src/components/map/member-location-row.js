import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Badge } from '~/components/badge';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { MemberStatusText } from '~/components/map/member-status-text';
import { Text } from '~/components/text';
import { useLocationFormat } from '~/hooks/use-location-format';
import { useSession } from '~/hooks/use-session';
import { areEntryPropsEqual } from '~/location/member-status';
import { getBearingDeg, getDistanceM } from '~/utils/geo';

/** A member's status, with distance and bearing from `origin` when both positions are known. */
export const MemberLocationRow = memo(function MemberLocationRow({ entry, origin, onSelect }) {
  const { t } = useTranslation();
  const format = useLocationFormat();
  const { userId, member, fix } = entry;
  const isOwn = useSession().userId === userId;
  const bearingDeg = origin && fix && !isOwn ? getBearingDeg(origin, fix) : null;

  return (
    <ListRow
      title={member.displayName}
      subtitle={<MemberStatusText entry={entry} />}
      badge={isOwn ? <Badge label={t('map.you')} /> : null}
      leading={
        <Avatar
          userId={userId}
          name={member.displayName}
          photoUrl={member.photoUrl}
          isOnline={entry.isOnline}
        />
      }
      trailing={
        bearingDeg === null ? null : (
          <View className="items-end gap-0.5 pe-1">
            <View className="flex-row items-center gap-1.5">
              <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
                <Icon name="navigation-2" size={14} tone="accent" />
              </View>
              <Text variant="label">{format.formatDistance(getDistanceM(origin, fix))}</Text>
            </View>
            <Text variant="small" tone="muted">
              {format.formatDirection(bearingDeg)}
            </Text>
          </View>
        )
      }
      onPress={fix ? () => onSelect(userId) : undefined}
    />
  );
}, areEntryPropsEqual);
