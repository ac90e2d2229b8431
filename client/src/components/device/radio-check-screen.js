import { useTranslation } from 'react-i18next';

import { BatteryCheck } from '~/components/device/battery-check';
import { ConnectionCheck } from '~/components/device/connection-check';
import { KeyCheck } from '~/components/device/key-check';
import { LocationCheck } from '~/components/device/location-check';
import { MicrophoneCheck } from '~/components/device/microphone-check';
import { NotificationCheck } from '~/components/device/notification-check';
import { SpeakerCheck } from '~/components/device/speaker-check';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { Section } from '~/components/section';
import { useRuntime } from '~/contexts/runtime-context';

/** Tests everything that a shift depends on, with a fix beside each failure. */
export function RadioCheckScreen() {
  const { t } = useTranslation();
  const { talkService } = useRuntime().adapters;

  return (
    <Screen
      header={
        <Header title={t('device.check.title')} subtitle={t('device.check.subtitle')} backHref="/settings" />
      }
    >
      <Section title={t('device.check.audioSection')}>
        <MicrophoneCheck />
        <SpeakerCheck />
        <KeyCheck />
        <ConnectionCheck />
      </Section>
      <Section title={t('device.check.settingsSection')}>
        <NotificationCheck />
        <LocationCheck />
        {talkService.hasBatteryOptimization ? <BatteryCheck /> : null}
      </Section>
    </Screen>
  );
}
