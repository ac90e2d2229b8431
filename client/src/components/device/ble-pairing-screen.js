import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Card } from '~/components/card';
import { BleProblem } from '~/components/device/ble-problem';
import { Header } from '~/components/header';
import { IconTile } from '~/components/icon-tile';
import { Pulse } from '~/components/pulse';
import { Screen } from '~/components/screen';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { Text } from '~/components/text';
import { useBleScan } from '~/hooks/use-ble-scan';
import { updateSettings } from '~/redux/settings-slice';
import { navigateBack } from '~/utils/navigate-back';

const BACK_HREF = '/hardware-key';

/** Lists nearby Bluetooth LE devices, likely talk buttons first, and pairs the one that is tapped. */
export function BlePairingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { devices, problem, retry } = useBleScan();
  const header = <Header title={t('device.ble.title')} backHref={BACK_HREF} />;

  function pairDevice({ id, name }) {
    dispatch(updateSettings({ bleButton: { id, name } }));
    navigateBack(BACK_HREF);
  }

  if (problem) {
    return (
      <Screen header={header}>
        <BleProblem problem={problem} onRetry={retry} />
      </Screen>
    );
  }

  const isLikelyButton = ({ hasButtonService, name }) => hasButtonService || /ptt/i.test(name);
  const groups = [
    { title: t('device.ble.buttons'), items: devices.filter(isLikelyButton) },
    { title: t('device.ble.otherDevices'), items: devices.filter((device) => !isLikelyButton(device)) },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen header={header}>
      <Card className="items-center gap-2 p-5">
        <Pulse>
          <IconTile icon="bluetooth" size={64} isRound />
        </Pulse>
        <Text variant="title" className="text-center">
          {t('device.ble.searching')}
        </Text>
        <Text variant="callout" tone="muted" className="text-center">
          {t('device.ble.searchingHint')}
        </Text>
      </Card>
      {groups.map(({ title, items }) => (
        <Section key={title} title={title}>
          {items.map((device) => (
            <SettingsRow
              key={device.id}
              icon="bluetooth"
              label={device.name}
              onPress={() => pairDevice(device)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
