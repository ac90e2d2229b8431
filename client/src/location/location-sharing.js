import { shallowEqual } from 'react-redux';

import { ROUTED_TOPIC } from '~/navigation/notification-routing';
import { updateSettings } from '~/redux/settings-slice';
import { createEmitter } from '~/utils/emitter';

import { openFixQueue } from './fix-queue';
import { createFixSampler, parseLocation } from './fix-sampler';
import { createFixUploader } from './fix-uploader';
import { createTracker, isAccessUsable } from './tracker';

const STALL_NOTIFICATION_ID = 'location-stalled';

// The watchdog and the next write retry what failed, so a failure is only logged.

/**
 * Starts the service that shares this device's location while the user is signed in, on duty and has sharing
 * on. It needs no screen. Its snapshot is `{access, isStalled}`.
 */
export function startLocationSharing({ adapters, api, i18n, radio, ready, session, store }) {
  const { appState, clock, location, network, notifications, storage } = adapters;
  const reportError = (error) => adapters.crashReporter.reportError('Sharing the location', error);
  const changes = createEmitter();
  let snapshot = { access: null, isStalled: false };
  /** Who shares with whom and how often; null while not sharing. */
  let target;
  let sampler = createFixSampler();

  function updateSnapshot(patch) {
    const nextSnapshot = { ...snapshot, ...patch };
    if (shallowEqual(snapshot, nextSnapshot)) return;
    if (snapshot.isStalled && !nextSnapshot.isStalled) notifications.cancel(STALL_NOTIFICATION_ID);
    snapshot = nextSnapshot;
    changes.emit();
  }

  const tracker = createTracker({
    location,
    appState,
    clock,
    reportError,
    onChange: updateSnapshot,
    getNotification: () => ({
      title: i18n.t('map.notification.title'),
      body: i18n.t('map.notification.body'),
    }),
    onStall: () =>
      notifications.show({
        id: STALL_NOTIFICATION_ID,
        topic: ROUTED_TOPIC,
        data: { type: 'location.stalled', orgId: target.orgId },
        title: i18n.t('map.stalled.title'),
        body: i18n.t('map.stalled.body'),
      }),
  });

  function getTarget() {
    const { userId } = session.getSnapshot();
    const { sharingOn, onDuty, selectedOrgId, shareIntervalSec } = store.getState().settings;
    if (!userId || !selectedOrgId || !sharingOn || !onDuty) return null;
    return { userId, orgId: selectedOrgId, intervalMs: shareIntervalSec * 1000 };
  }

  const getOwner = ({ userId, orgId }) => ({ userId, orgId });
  const turnOff = () => store.dispatch(updateSettings({ sharingOn: false }));

  async function initialiseSharing() {
    const [queue] = await Promise.all([openFixQueue({ storage, reportError }), ready]);
    const getConnectedOrgId = () => store.getState().settings.selectedOrgId;
    const uploadQueuedFixes = createFixUploader({
      queue,
      api,
      radio,
      session,
      clock,
      getConnectedOrgId,
      // In a background launch this refusal may be the only sign of a removal.
      onMembershipEnd(orgId) {
        if (target?.orgId === orgId) turnOff();
        return queue.removeSegments((segment) => segment.orgId === orgId);
      },
    });

    function followTarget() {
      const [previous, next] = [target, getTarget()];
      if (shallowEqual(previous, next)) return;
      target = next;
      sampler = createFixSampler();
      tracker.setIntervalMs(next?.intervalMs ?? null);
      if (previous && previous.orgId !== next?.orgId && previous.userId === session.getSnapshot().userId) {
        queue.appendStop(getOwner(previous), clock.now()).then(uploadQueuedFixes);
      }
    }

    function followSession() {
      followTarget();
      // The next person to sign in on this device must not find the previous one's route.
      queue.removeSegments(({ userId }) => userId !== session.getSnapshot().userId);
    }

    store.subscribe(followTarget);
    session.subscribe(followSession);
    appState.subscribe((isActive) => isActive && tracker.reconcile());
    network.subscribe((isOnline) => isOnline && uploadQueuedFixes());
    followSession();
    uploadQueuedFixes();
    return { queue, uploadQueuedFixes };
  }

  const initialisation = initialiseSharing();

  async function handleLocations(locations) {
    const { queue, uploadQueuedFixes } = await initialisation;
    const fixes = locations.map(parseLocation).filter(Boolean);
    const batteryLevel = await location.getBatteryLevel();
    if (!target || fixes.length === 0) return;

    tracker.resetWatchdog();
    const samples = sampler.sampleFixes(fixes, { intervalMs: target.intervalMs, nowMs: clock.now() });
    if (samples.length === 0) return;
    await queue.appendFixes(
      getOwner(target),
      samples.map((fix) => ({ ...fix, batteryLevel })),
    );
    if (network.isOnline()) await uploadQueuedFixes();
  }

  location.setHandler(handleLocations);

  async function readFix(readLocation) {
    if (!isAccessUsable(await location.getAccess())) return null;
    const deviceLocation = await readLocation().catch(() => null);
    return deviceLocation && parseLocation(deviceLocation);
  }

  async function requestAccess() {
    await location.requestAccess();
    await tracker.reconcile();
  }

  return {
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
    /** Shows the system's permission prompts, where it still allows them. */
    requestAccess,
    /** Turns sharing on, and asks for the permission if it was never asked for. */
    async turnOn() {
      store.dispatch(updateSettings({ sharingOn: true }));
      if (!isAccessUsable(await location.getAccess())) await requestAccess();
    },
    turnOff,
    /** Reads the permission again and restarts the platform's updates. */
    restart: () => tracker.reconcile({ isRestart: true }),
    /** Resolves at once to the device's cached fix or null, also while sharing is off. Sends nothing. */
    getLatestFix: () => readFix(location.getLastKnownLocation),
    /** Resolves to a new fix or null, which can take many seconds. Sends nothing. */
    getCurrentFix: () => readFix(location.getCurrentLocation),
  };
}
