import { useTranslation } from 'react-i18next';

import { BleButtonSection } from '~/components/device/ble-button-section';
import { KeyCaptureCard } from '~/components/device/key-capture-card';
import { LockedScreenSection } from '~/components/device/locked-screen-section';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { useRuntime } from '~/contexts/runtime-context';

/** Every way to talk without touching the screen. */
export function HardwareKeyScreen() {
  const { t } = useTranslation();
  const { talkService } = useRuntime().adapters;

  return (
    <Screen header={<Header title={t('device.key.title')} backHref="/settings" />}>
      <KeyCaptureCard />
      <BleButtonSection />
      {talkService.needsOpenMicrophone ? <LockedScreenSection /> : null}
    </Screen>
  );
}
