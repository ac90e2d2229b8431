/** The topic of local notifications whose `data`, `{type, orgId}`, is routed like a push. */
export const ROUTED_TOPIC = 'routed';

/**
 * What a tap does, by `data.type`. An `isOverlay` type shows over every screen of every organisation as soon
 * as a socket is open, so it selects its organisation only when none is selected.
 */
const DESTINATIONS = new Map([
  ['sos', { isOverlay: true }],
  ['sos.acknowledged', { isOverlay: true }],
  ['direct.ringing', { isOverlay: true }],
  ['direct.missed', { href: '/direct' }],
  ['broadcast.live', {}],
  ['broadcast.missed', {}],
  ['channel.moved', {}],
  ['location.stalled', { href: '/map' }],
]);

/** Opens the screen for a tapped push or local notification, also one that launched the app. */
export function startNotificationRouting(runtime) {
  const { adapters, store, session, navigation } = runtime;

  async function openDestination({ type, orgId }) {
    await runtime.ready;
    const destination = DESTINATIONS.get(type);
    if (!destination || typeof orgId !== 'string' || session.getSnapshot().status !== 'signedIn') return;
    if (destination.isOverlay && store.getState().settings.selectedOrgId) return;
    navigation.openScreen({ orgId, href: destination.href });
  }

  adapters.notifications.onPress(ROUTED_TOPIC, ({ data }) => openDestination(data));
  if (adapters.push.isSupported) adapters.push.onPress(openDestination);
}
