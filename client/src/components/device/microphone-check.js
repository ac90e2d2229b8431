import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { getPermissionFix } from '~/components/device/permission-fix';
import { useRuntime } from '~/contexts/runtime-context';
import { useRadio } from '~/hooks/use-radio';

/** On the level meter's scale of 0 to 1. A quiet room stays below it. */
const MIN_SPEECH_LEVEL = 0.2;

/** Records a few seconds and plays them back. */
export function MicrophoneCheck() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const permission = useRadio((snapshot) => snapshot.microphonePermission);
  const [outcome, setOutcome] = useState('untested');

  async function runTest() {
    if (permission !== 'granted' && (await radio.requestMicrophonePermission()) !== 'granted') return;
    setOutcome('recording');
    try {
      const { peakLevel } = await radio.startMicrophoneTest();
      setOutcome(peakLevel >= MIN_SPEECH_LEVEL ? 'passed' : 'silent');
    } catch {
      setOutcome('failed');
    }
  }

  const actions = [{ label: t('device.check.test'), onPress: runTest }];
  const contents = {
    untested: { status: 'untested', message: t('device.check.microphone.untested'), actions },
    recording: { status: 'running', message: t('device.check.microphone.recording') },
    passed: { status: 'passed', message: t('device.check.microphone.passed'), actions },
    silent: { status: 'failed', message: t('device.check.microphone.silent'), actions },
    failed: { status: 'failed', message: t('device.check.microphone.failed'), actions },
  };
  const content =
    permission === 'denied' ? getPermissionFix(t, t('device.check.microphone.denied')) : contents[outcome];

  return <CheckRow icon="mic" title={t('device.check.microphone.title')} {...content} />;
}
