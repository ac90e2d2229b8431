import { SOS_POSITION_DURATION_MS, SOS_POSITION_INTERVAL_MS } from '~/constants/sos';
import { createTimeout } from '~/utils/timeout';

import { isEntryFinished } from './entry-status';

/** Reads the device's position for the alerts that it sent, whether or not sharing is on. */
export function createPositionReporter({ clock, locationSharing, getEntries, onFix }) {
  const timeout = createTimeout(clock);
  let latestFix = null;

  const getTrackedEntries = () =>
    getEntries().filter(
      (entry) =>
        entry.isFromThisDevice &&
        !entry.isCancelPending &&
        !isEntryFinished(entry) &&
        (!entry.alert || clock.now() - entry.createdAtMs < SOS_POSITION_DURATION_MS),
    );

  function handleFix(fix) {
    if (!fix || fix.recordedAtMs <= (latestFix?.recordedAtMs ?? -Infinity)) return;
    latestFix = fix;
    getTrackedEntries().forEach((entry) => onFix(entry, fix));
  }

  /** Reads the cached position, which is immediate, and a new one, which can take long or never come. */
  function readPosition() {
    locationSharing.getLatestFix().then(handleFix);
    locationSharing.getCurrentFix().then(handleFix);
  }

  function reportPosition() {
    if (getTrackedEntries().length === 0) return timeout.cancel();
    timeout.start(reportPosition, SOS_POSITION_INTERVAL_MS);
    readPosition();
  }

  return { readPosition, reportPosition, getLatestFix: () => latestFix };
}
