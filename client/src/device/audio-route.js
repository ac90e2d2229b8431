import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';
import { createSerialQueue } from '~/utils/serial-queue';

import { isOnDuty } from './is-on-duty';

const HEADSET_ROUTES = ['bluetooth', 'wired'];

/**
 * Returns the route to use.
 * @param {'speaker' | 'earpiece' | 'bluetooth'} preferredRoute
 * @param {('bluetooth' | 'wired')[]} headsets The connected headsets.
 */
export function selectRoute(preferredRoute, headsets) {
  if (headsets.includes(preferredRoute)) return preferredRoute;
  if (headsets.includes('wired')) return 'wired';
  return preferredRoute === 'earpiece' ? 'earpiece' : 'speaker';
}

/**
 * Applies the `audioRoute` setting, falls back when its headset is lost, and returns to the headset.
 * The snapshot is `{route, headsets}`. `route` is null where the app cannot select one.
 */
export function startAudioRoute({ adapters, store, radio, i18n }) {
  const { audioRoute } = adapters;
  const enqueueTask = createSerialQueue();
  const changes = createEmitter();
  let preferredRoute = null;
  let snapshot = { route: null, headsets: [] };

  function announceChange(previous, { route, headsets }) {
    const isLost = HEADSET_ROUTES.includes(previous.route) && !headsets.includes(previous.route);
    if (isLost && !HEADSET_ROUTES.includes(route)) {
      const message =
        route === 'speaker' ? i18n.t('device.route.lostToSpeaker') : i18n.t('device.route.lostToEarpiece');
      store.dispatch(showToast({ message, tone: 'warning' }));
    } else if (HEADSET_ROUTES.includes(route) && !previous.headsets.includes(route)) {
      store.dispatch(showToast({ message: i18n.t('device.route.headsetConnected'), tone: 'info' }));
    }
  }

  async function applyRoute() {
    const headsets = await audioRoute.getHeadsets();
    const previous = snapshot;
    snapshot = { route: selectRoute(preferredRoute, headsets), headsets };
    changes.emit();
    if (previous.route && isOnDuty(radio)) announceChange(previous, snapshot);
    await audioRoute.setRoute(snapshot.route);
  }

  function updateRoute() {
    // A headset can disappear between the two calls. Its own change event then corrects the route.
    enqueueTask(applyRoute).catch((error) =>
      adapters.crashReporter.reportError('Applying the audio route', error),
    );
  }

  function followSetting() {
    const { audioRoute: setting } = store.getState().settings;
    if (setting === preferredRoute) return;
    preferredRoute = setting;
    updateRoute();
  }

  if (audioRoute.isSupported) {
    followSetting();
    store.subscribe(followSetting);
    audioRoute.onChange(updateRoute);
  }
  return { getSnapshot: () => snapshot, subscribe: changes.subscribe };
}
