import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { useRuntime } from '~/contexts/runtime-context';

/** Repeats a sound, which also gives time to set the volume, until the user says whether they hear it. */
export function SpeakerCheck() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const [status, setStatus] = useState('untested');

  useEffect(() => (status === 'running' ? radio.startAlarm('ring') : undefined), [radio, status]);

  const actions = [{ label: t('device.check.test'), onPress: () => setStatus('running') }];
  const contents = {
    untested: { message: t('device.check.speaker.untested'), actions },
    running: {
      message: t('device.check.speaker.question'),
      actions: [
        { label: t('device.check.speaker.no'), onPress: () => setStatus('failed') },
        { label: t('device.check.speaker.yes'), onPress: () => setStatus('passed') },
      ],
    },
    passed: { message: t('device.check.speaker.passed'), actions },
    failed: { message: t('device.check.speaker.failed'), actions },
  };

  return (
    <CheckRow icon="volume-2" title={t('device.check.speaker.title')} status={status} {...contents[status]} />
  );
}
