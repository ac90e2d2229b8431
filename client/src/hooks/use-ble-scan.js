import { useEffect, useState } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

const NO_RESULTS = { devices: [], problem: null };

/** Scans while Bluetooth is on, and reports to `onChange`. Returns the function that stops it. */
function startScan(ble, onChange) {
  let stopScan = null;

  function addDevice(device) {
    onChange((results) =>
      results.devices.some(({ id }) => id === device.id)
        ? results
        : { ...results, devices: [...results.devices, device] },
    );
  }

  const unsubscribe = ble.subscribeState((state) => {
    stopScan?.();
    onChange({ devices: [], problem: ['on', 'unknown'].includes(state) ? null : state });
    const onError = (problem) => onChange({ devices: [], problem });
    stopScan = state === 'on' ? ble.scan({ onDevice: addDevice, onError }) : null;
  });
  return () => {
    unsubscribe();
    stopScan?.();
  };
}

/**
 * Searches for Bluetooth LE devices while mounted.
 * `problem` is null, 'unsupported', 'off', 'denied', 'locationOff' or 'scanFailed'.
 */
export function useBleScan() {
  const { ble, appState } = useRuntime().adapters;
  const [results, setResults] = useState(NO_RESULTS);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!ble.isSupported) return undefined;
    let isCancelled = false;
    let stopScan = null;
    ble.requestPermission().then((isGranted) => {
      if (isCancelled) return;
      if (isGranted) stopScan = startScan(ble, setResults);
      else setResults({ devices: [], problem: 'denied' });
    });
    return () => {
      isCancelled = true;
      stopScan?.();
    };
  }, [ble, attemptIndex]);

  // Asking again on every return would loop, because Android's prompt itself leaves the foreground.
  useEffect(() => {
    if (results.problem !== 'denied') return undefined;
    return appState.subscribe(async (isActive) => {
      if (isActive && (await ble.hasConnectPermission())) setAttemptIndex((index) => index + 1);
    });
  }, [appState, ble, results.problem]);

  return {
    devices: results.devices,
    problem: ble.isSupported ? results.problem : 'unsupported',
    retry: () => setAttemptIndex((index) => index + 1),
  };
}
