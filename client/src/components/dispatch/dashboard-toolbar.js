import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BroadcastControl } from '~/components/broadcast/broadcast-control';
import { Button } from '~/components/button';
import { ChannelFilter } from '~/components/dispatch/channel-filter';
import { IconButton } from '~/components/icon-button';
import { navigateBack } from '~/utils/navigate-back';

/** Below this width there is no room for both the filter's name and Broadcast's label. */
const LABELLED_BROADCAST_MIN_WIDTH = 900;

/** The controls over the dashboard's map. Without `onFit` there are no markers to fit. */
export function DashboardToolbar({ dashboard, hasBackButton, onFit }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      {hasBackButton ? (
        <IconButton
          variant="floating"
          icon="chevron-left"
          iconSize={24}
          label={t('ui.back')}
          onPress={() => navigateBack('/admin')}
        />
      ) : null}
      <View pointerEvents="box-none" className="flex-1 flex-row">
        <ChannelFilter channel={dashboard.filterChannel} onChange={dashboard.setChannelFilter} />
      </View>
      <BroadcastControl>
        {width >= LABELLED_BROADCAST_MIN_WIDTH ? (
          <Button size="compact" icon="volume-2" label={t('broadcast.title')} />
        ) : (
          <IconButton variant="primary" icon="volume-2" tone="onFill" label={t('broadcast.title')} />
        )}
      </BroadcastControl>
      {onFit ? (
        <IconButton variant="floating" icon="maximize" label={t('map.fitGroup')} onPress={onFit} />
      ) : null}
    </View>
  );
}
