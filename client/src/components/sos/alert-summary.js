import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Banner } from '~/components/banner';
import { Pulse } from '~/components/pulse';
import { AlertMap } from '~/components/sos/alert-map';
import {
  formatAcknowledgement,
  formatAlertAge,
  getAvatarProps,
  getSenderName,
} from '~/components/sos/alert-text';
import { Text } from '~/components/text';
import { useAlertPositions } from '~/hooks/use-alert-positions';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useLocationFormat } from '~/hooks/use-location-format';
import { useNow } from '~/hooks/use-now';
import { useSettings } from '~/hooks/use-settings';
import { joinDetails } from '~/utils/join-details';

const SHORT_WINDOW_HEIGHT = 700;

/** Who needs help, where and why. */
export function AlertSummary({ alert }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { selectedOrgId } = useSettings();
  const { formatDistance } = useLocationFormat();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const nowMs = useNow(1000);
  const { fix, distanceM } = useAlertPositions(alert, nowMs);
  const acknowledgement = formatAcknowledgement(alert, t, dateLocale);
  const avatarSize = isShort ? 56 : 96;
  const getHaloStyle = (ratio) => ({ width: avatarSize * ratio, height: avatarSize * ratio });

  return (
    <View className={`grow gap-3 ${isShort ? 'pt-2' : 'pt-8'}`}>
      <View className="items-center gap-1">
        <View className="mb-1.5 items-center justify-center" style={getHaloStyle(1.58)}>
          <Pulse isActive={!acknowledgement} style={{ position: 'absolute' }}>
            <View className="rounded-full bg-sos-halo" style={getHaloStyle(1.58)} />
          </Pulse>
          <View className="absolute rounded-full bg-danger-fill opacity-60" style={getHaloStyle(1.25)} />
          <Avatar {...getAvatarProps(alert)} size={avatarSize} />
        </View>
        <Text variant="label" tone="danger" className="uppercase tracking-[1px]">
          {t('sos.alert.age', { age: formatAlertAge(alert, nowMs, t) })}
        </Text>
        <Text
          variant="display"
          role="heading"
          aria-level={1}
          className="text-center"
          style={isShort ? undefined : { fontSize: 28, lineHeight: 34 }}
        >
          {t('sos.alert.title', { name: getSenderName(alert, t) })}
        </Text>
        <Text tone="muted" className="text-center">
          {joinDetails(
            alert.sender.callsign,
            alert.orgId !== selectedOrgId && alert.organisationName,
            alert.channelName,
            distanceM !== null && t('sos.alert.distance', { distance: formatDistance(distanceM) }),
          )}
        </Text>
      </View>
      {alert.note ? (
        <View className="rounded-2xl bg-card px-3.5 py-3">
          <Text selectable>{t('sos.alert.note', { note: alert.note })}</Text>
        </View>
      ) : null}
      {acknowledgement ? <Banner tone="receiving" message={acknowledgement} /> : null}
      <AlertMap alert={alert} fix={fix} nowMs={nowMs} />
    </View>
  );
}
