import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { IconButton } from '~/components/icon-button';
import {
  formatAcknowledgement,
  formatAlertAge,
  getAvatarProps,
  getSenderName,
} from '~/components/sos/alert-text';
import { SosAudioButton } from '~/components/sos/sos-audio-button';
import { useAlertActions } from '~/components/sos/use-alert-actions';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useRuntime } from '~/contexts/runtime-context';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useNow } from '~/hooks/use-now';
import { joinDetails } from '~/utils/join-details';

/** An active alert in the inbox. Its heading opens the full-screen alert. */
export function AlertCard({ alert }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { receiver } = useRuntime().sos;
  const actions = useAlertActions(alert);
  const age = formatAlertAge(alert, useNow(1000), t);
  const isOpen = alert.state === 'open';
  const mainAction = actions.acknowledge ?? actions.resolve;

  return (
    <Card className={`gap-2 border-2 p-3 ${isOpen ? 'border-danger' : 'border-line'}`}>
      <View className="flex-row items-center gap-1">
        <Touchable
          className="min-h-[44px] flex-1 flex-row items-center gap-3"
          onPress={() => receiver.presentAlert(alert.id)}
        >
          <Avatar {...getAvatarProps(alert)} size={40} />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={1}>
              {getSenderName(alert, t)}
            </Text>
            <Text variant="caption" tone={isOpen ? 'danger' : 'muted'} numberOfLines={2}>
              {joinDetails(isOpen && t('sos.state.open'), age, alert.channelName)}
            </Text>
          </View>
        </Touchable>
        {actions.showOnMap ? (
          <IconButton
            icon="map-pin"
            variant="tint"
            label={actions.showOnMap.label}
            onPress={actions.showOnMap.onPress}
          />
        ) : null}
      </View>
      {alert.note ? <Text variant="callout">{t('sos.alert.note', { note: alert.note })}</Text> : null}
      {isOpen ? null : (
        <Text variant="caption" tone="receiving">
          {formatAcknowledgement(alert, t, dateLocale)}
        </Text>
      )}
      {actions.errorMessage ? <Banner tone="danger" message={actions.errorMessage} /> : null}
      {actions.hasSosAudio ? <SosAudioButton alert={alert} /> : null}
      <View className="flex-row flex-wrap gap-2">
        {mainAction ? <Button {...mainAction} icon={null} size="compact" className="grow-[3]" /> : null}
        {actions.call ? <Button {...actions.call} icon={null} size="compact" className="grow" /> : null}
      </View>
    </Card>
  );
}
