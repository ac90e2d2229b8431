import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRadio } from '~/hooks/use-radio';
import { useSosAlerts } from '~/hooks/use-sos-alerts';
import { useSpeaker } from '~/hooks/use-speaker';
import { useTalkTarget } from '~/hooks/use-talk-target';
import { joinDetails } from '~/utils/join-details';

function useActivityText() {
  const { t } = useTranslation();
  const isOffline = useRadio(({ connection }) => connection === 'offline');
  const isTransmitting = useRadio(({ transmit }) => transmit.phase === 'transmitting');
  const speakerId = useRadio(({ receiving }) => (receiving?.isReplay ? null : receiving?.speakerId));
  const { name } = useSpeaker(speakerId);
  const target = useTalkTarget();

  if (isOffline) return t('navigation.offline');
  if (isTransmitting) return t('talk.status.transmitting');
  return speakerId ? t('talk.status.speakerTalking', { name }) : target?.name;
}

/** Keeps a background tab informative: its title counts open alerts, then names the speaker or the channel. */
export function TabTitle() {
  const { t } = useTranslation();
  const productName = t('signIn.productName');
  const alertCount = useSosAlerts().length;
  const alertText = alertCount > 0 && t('navigation.alertsInTitle', { count: alertCount });
  const title = joinDetails(alertText, useActivityText(), productName);

  useEffect(() => {
    document.title = title;
    return () => {
      document.title = productName;
    };
  }, [productName, title]);

  return null;
}
