import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useEmergencyCall } from '~/hooks/use-emergency-call';
import { useLocationFormat } from '~/hooks/use-location-format';
import { useLocationSharing } from '~/hooks/use-location-sharing';
import { useNow } from '~/hooks/use-now';
import { formatCoordinates } from '~/utils/emergency';
import { formatRelativeTime } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';

const REFRESH_INTERVAL_MS = 10_000;
const QUERY_OPTIONS = { networkMode: 'always', staleTime: 0, refetchInterval: REFRESH_INTERVAL_MS };

/** The user's coordinates, to read out, and the dialler. Neither needs the server. */
export function EmergencyOptions() {
  const { t } = useTranslation();
  const { locationSharing } = useRuntime();
  const { access } = useLocationSharing();
  const { formatAccuracy } = useLocationFormat();
  const emergencyCall = useEmergencyCall();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const cachedQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['deviceFix', access],
    queryFn: locationSharing.getLatestFix,
  });
  const currentQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['currentFix', access],
    queryFn: locationSharing.getCurrentFix,
    gcTime: 0,
  });
  const fix = currentQuery.data ?? cachedQuery.data;

  return (
    <>
      <View className="gap-1 rounded-2xl bg-page p-3">
        <Text variant="overline" tone="muted">
          {t('sos.emergency.position')}
        </Text>
        {fix ? (
          <>
            <Text variant="title" selectable>
              {formatCoordinates(fix)}
            </Text>
            <Text variant="caption" tone="muted">
              {joinDetails(formatAccuracy(fix.accuracyM), formatRelativeTime(fix.recordedAtMs, nowMs, t))}
            </Text>
          </>
        ) : (
          <Text variant="callout">
            {currentQuery.isPending ? t('sos.emergency.locating') : t('sos.emergency.noPosition')}
          </Text>
        )}
        {!fix && access === 'undetermined' ? (
          <Button
            variant="secondary"
            size="compact"
            icon="navigation"
            label={t('sos.emergency.allowLocation')}
            onPress={() => locationSharing.requestAccess()}
          />
        ) : null}
      </View>
      <Button variant="danger" icon="phone" {...emergencyCall} />
    </>
  );
}
