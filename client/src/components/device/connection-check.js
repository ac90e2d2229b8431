import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useRadio } from '~/hooks/use-radio';

const SLOW_ROUND_TRIP_MS = 400;

/** Measures the socket's round-trip time whenever it comes online, and on request. */
export function ConnectionCheck() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const connection = useRadio((snapshot) => snapshot.connection);
  // Undefined while measuring, and null when the server did not answer.
  const [roundTripMs, setRoundTripMs] = useState();

  useEffect(() => {
    if (connection === 'online') radio.measureRoundTripMs().then(setRoundTripMs);
  }, [connection, radio]);

  function runTest() {
    setRoundTripMs(undefined);
    if (connection === 'online') radio.measureRoundTripMs().then(setRoundTripMs);
    else radio.reconnect();
  }

  function getContent() {
    if (connection === 'offline' || roundTripMs === null) {
      const actions = [{ label: t('device.check.connection.reconnect'), onPress: runTest }];
      return { status: 'failed', message: t('device.check.connection.failed'), actions };
    }
    if (connection !== 'online' || roundTripMs === undefined) {
      return { status: 'running', message: t('device.check.checking') };
    }
    const values = { roundTripMs: Math.round(roundTripMs) };
    const actions = [{ label: t('device.check.test'), onPress: runTest }];
    return roundTripMs < SLOW_ROUND_TRIP_MS
      ? { status: 'passed', message: t('device.check.connection.passed', values), actions }
      : { status: 'failed', message: t('device.check.connection.slow', values), actions };
  }

  return <CheckRow icon="wifi" title={t('device.check.connection.title')} {...getContent()} />;
}
