import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { useChannels } from '~/api/channels';
import { Avatar } from '~/components/avatar';
import { Button } from '~/components/button';
import { DragArea } from '~/components/gestures/drag-area';
import { IconButton } from '~/components/icon-button';
import { MemberStats } from '~/components/map/member-stats';
import { MemberStatusText } from '~/components/map/member-status-text';
import { TrailRow } from '~/components/map/trail-row';
import { Text } from '~/components/text';
import { FLOATING_SHADOW } from '~/constants/theme';

const DISMISS_DISTANCE = 48;
/** In a shorter window the whole sheet would cover most of the map. */
const FULL_SHEET_MIN_WINDOW_HEIGHT = 700;

/**
 * The card of one located member. It is not modal, so the map stays live and PTT stays in reach. Without
 * `onCenter` and `onShowTrail` there is no map to move. `children` are further buttons.
 */
export function MemberSheet({ entry, origin, trail, onCenter, onShowTrail, onClose, children }) {
  const { t } = useTranslation();
  const { userId, displayName, callsign, photoUrl, orgId } = entry.member;
  const channel = useChannels(orgId).data?.find(({ id }) => id === entry.channelKey);
  const identity = [callsign, channel && t('map.sheet.onChannel', { channel: channel.name })].filter(Boolean);
  const isCollapsible = useWindowDimensions().height < FULL_SHEET_MIN_WINDOW_HEIGHT && Boolean(onCenter);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded;
  // A short phone is narrow too, and the other button's label must fit on one line.
  const isCenterCompact = isCollapsible && Boolean(children);
  const hasStatusText = isCollapsed || entry.isSos || entry.isStale || entry.isSharingOff;

  const collapseBefore = (moveMap) => () => {
    setIsExpanded(false);
    moveMap();
  };

  return (
    <View
      role="region"
      aria-label={displayName}
      className="shrink rounded-[28px] bg-card"
      style={FLOATING_SHADOW}
      onAccessibilityEscape={onClose}
    >
      <DragArea onRelease={(distance) => distance > DISMISS_DISTANCE && onClose()}>
        <View collapsable={false} className="px-3 pb-2.5 pt-2">
          <View className="mb-1 h-1 w-10 self-center rounded-full bg-control" />
          <View className="flex-row items-center gap-3">
            <Avatar
              userId={userId}
              name={displayName}
              photoUrl={photoUrl}
              size={isCollapsible ? 40 : 52}
              isOnline={entry.isOnline}
            />
            <View className="flex-1 gap-0.5">
              <Text variant="title" role="heading" aria-level={2} numberOfLines={1}>
                {displayName}
              </Text>
              {identity.length > 0 && !isCollapsed ? (
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {identity.join(' · ')}
                </Text>
              ) : null}
              {hasStatusText ? <MemberStatusText entry={entry} /> : null}
            </View>
            <View className="flex-row">
              {isCollapsible ? (
                <IconButton
                  icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                  variant="plain"
                  tone="muted"
                  label={isExpanded ? t('map.sheet.hideDetails') : t('map.sheet.showDetails')}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              ) : null}
              <IconButton icon="x" variant="plain" tone="muted" label={t('ui.close')} onPress={onClose} />
            </View>
          </View>
        </View>
      </DragArea>
      <ScrollView>
        <View className="gap-1.5 px-3 pb-3">
          {isCollapsed ? null : (
            <>
              <MemberStats entry={entry} origin={origin} />
              <TrailRow trail={trail} onShow={onShowTrail && collapseBefore(onShowTrail)} />
            </>
          )}
          {onCenter || children ? (
            <View className="flex-row gap-2 pt-1">
              {onCenter ? (
                <Button
                  variant="secondary"
                  icon={isCenterCompact ? undefined : 'crosshair'}
                  label={t('map.sheet.center')}
                  onPress={collapseBefore(onCenter)}
                  className={isCenterCompact ? '' : 'flex-1'}
                />
              ) : null}
              {children}
            </View>
          ) : null}
        </View>
      </ScrollView>
    </View>
  );
}
