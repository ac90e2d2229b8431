import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { useRuntime } from '~/contexts/runtime-context';
import { usePttKeyLabel } from '~/hooks/use-ptt-key-label';
import { useRadio } from '~/hooks/use-radio';

const HARDWARE_SOURCES = ['key', 'headset', 'ble'];

/** Waits for one press of the mapped key or the Bluetooth button, and keeps it off the air. */
export function KeyCheck() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const name = usePttKeyLabel();
  const isOnDuty = useRadio((snapshot) => snapshot.isOnDuty);
  const [status, setStatus] = useState('untested');

  useEffect(() => {
    if (status !== 'running') return undefined;
    return radio.interceptPress((source) => {
      if (HARDWARE_SOURCES.includes(source)) setStatus('passed');
      return HARDWARE_SOURCES.includes(source);
    });
  }, [radio, status]);

  function openMapping() {
    setStatus('untested');
    router.push('/hardware-key');
  }

  function getContent() {
    if (!name) {
      const actions = [{ label: t('device.check.key.choose'), onPress: openMapping }];
      return { status: 'untested', message: t('device.check.key.none'), actions };
    }
    if (!isOnDuty) return { status: 'untested', message: t('device.check.key.offDuty') };
    if (status === 'running') {
      const actions = [{ label: t('device.check.key.change'), onPress: openMapping }];
      return { status, message: t('device.check.key.waiting', { name }), actions };
    }
    const actions = [{ label: t('device.check.test'), onPress: () => setStatus('running') }];
    return { status, message: status === 'passed' ? t('device.check.key.passed', { name }) : name, actions };
  }

  return <CheckRow icon="disc" title={t('device.check.key.title')} {...getContent()} />;
}
