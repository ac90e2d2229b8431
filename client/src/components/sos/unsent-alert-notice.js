import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { useRuntime } from '~/contexts/runtime-context';
import { useEmergencyCall } from '~/hooks/use-emergency-call';
import { isEntryUnsent } from '~/sos/entry-status';

/** Tells a sender whose session has ended that their queued alert is not being sent. It names no account. */
export function UnsentAlertNotice() {
  const { t } = useTranslation();
  const { queue } = useRuntime().sos;
  const emergencyCall = useEmergencyCall();
  const entry = useSelector((state) => state.sosQueue.entries.findLast(isEntryUnsent));
  if (!entry) return null;

  return (
    <View className="w-full max-w-[440px] gap-2 self-center pt-2">
      <Banner tone="danger" message={t('sos.own.signedOut')} />
      <Button variant="danger" icon="phone" {...emergencyCall} />
      <Button variant="secondary" label={t('sos.own.cancel')} onPress={() => queue.cancelAlert(entry.id)} />
    </View>
  );
}
