import { ROUTED_TOPIC } from '~/navigation/notification-routing';
import { showToast } from '~/redux/toasts-slice';

import { isOpen } from './calls';
import { loadPeerName } from './peer-name';

/** Tells the user how a call turned out, by ear and in words, unless they closed it themselves. */
export function startCallNotices(runtime, tracker) {
  const { adapters, store, radio, i18n } = runtime;
  const { t } = i18n;

  function getMessage({ state, kind, isIncoming }, name) {
    if (state === 'ended') return t('direct.toast.ended', { name });
    if (state === 'declined') return t('direct.toast.declined', { name });
    if (!isIncoming) return t('direct.toast.noAnswer', { name });
    return kind === 'adminCall'
      ? t('direct.toast.missedAdminCall', { name })
      : t('direct.toast.missed', { name });
  }

  async function announceOutcome(call) {
    const isMissedCall = call.isIncoming && call.state === 'missed';
    const { onDuty, selectedOrgId } = store.getState().settings;
    const isAudibleOnDevice = call.state === 'ended' ? call.orgId === selectedOrgId : call.isLocal;
    // Accepting an admin call ends the current talk, but does not return the user to the channel.
    const isReplaced = tracker
      .getCalls()
      .some((other) => other.isAccepting || (other.state === 'active' && !other.closeAction));
    if (!onDuty || !(isMissedCall || (isAudibleOnDevice && !isReplaced))) return;
    // From here on the PTT key talks on the channel again, which a user with a pocketed phone must hear.
    if (!isMissedCall) radio.playTone('directEnded');

    const message = getMessage(call, await loadPeerName(runtime, call));
    if (adapters.appState.isActive()) {
      store.dispatch(showToast({ message, tone: call.state === 'ended' ? 'info' : 'warning' }));
    } else if (isMissedCall) {
      await adapters.notifications.show({
        id: `direct.missed.${call.peerId}`,
        topic: ROUTED_TOPIC,
        title: message,
        data: { type: 'direct.missed', orgId: call.orgId },
      });
    }
  }

  tracker.onChange((call, previousCall) => {
    if (!call || !previousCall || call.state === previousCall.state || call.closeAction) return;
    if (!isOpen(call))
      announceOutcome(call).catch((error) =>
        adapters.crashReporter.reportError('Announcing the end of a call', error),
      );
    else if (call.isLocal) radio.playTone('directConnected');
  });
}
