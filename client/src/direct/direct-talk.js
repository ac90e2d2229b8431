import { ApiError, NETWORK_ERROR_CODE } from '~/api/api-error';
import { getErrorMessage } from '~/api/error-message';
import { updateSettings } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';

import { createCallTracker } from './call-tracker';
import { selectCalls } from './calls';
import { startCallNotices } from './call-notices';
import { startCallReceipts } from './call-receipts';
import { startRinger } from './ringer';

/**
 * @typedef {object} DirectTalkSnapshot
 * @property {import('./calls').Call | null} incoming
 * @property {import('./calls').Call | null} outgoing
 * @property {import('./calls').Call | null} active
 * @property {string | null} pendingUserId The callee, while the request that starts a call is in flight.
 */

function isConnectedHere(call) {
  return call?.state === 'active' && call.isLocal && !call.closeAction;
}

/** Starts direct talk and admin calls. They ring, connect and end with no screen mounted. */
export function startDirectTalk(runtime) {
  const { adapters, api, session, store, radio, queryClient, i18n, navigation } = runtime;
  const getSettings = () => store.getState().settings;
  const tracker = createCallTracker({
    api,
    radio,
    clock: adapters.clock,
    getUserId: () => session.getSnapshot().userId,
    getInitialFields,
  });
  const changes = createEmitter();
  /** @type {DirectTalkSnapshot} */
  let snapshot = { incoming: null, outgoing: null, active: null, pendingUserId: null };
  let settings = getSettings();

  function getInitialFields({ userA, userB }) {
    if (userA !== session.getSnapshot().userId) return { isMinimised: !getSettings().onDuty };
    // The socket's event can precede the response to this device's own request.
    return { isMinimised: snapshot.pendingUserId !== userB };
  }

  function publishSnapshot(patch) {
    const nextSnapshot = {
      ...snapshot,
      ...selectCalls(tracker.getCalls(), getSettings().selectedOrgId),
      ...patch,
    };
    if (Object.keys(snapshot).every((key) => snapshot[key] === nextSnapshot[key])) return;
    snapshot = nextSnapshot;
    radio.setDirectSession(snapshot.active);
    changes.emit();
  }

  function goOnDuty() {
    if (getSettings().onDuty) return;
    store.dispatch(updateSettings({ onDuty: true }));
    store.dispatch(showToast({ message: i18n.t('direct.toast.onDuty') }));
  }

  function openTalkScreen({ id, orgId }) {
    navigation.openScreen({ orgId, href: `/direct-sessions/${id}` });
  }

  function handleCallChange(call, previousCall) {
    publishSnapshot();
    if (call?.state !== previousCall?.state) queryClient.invalidateQueries({ queryKey: ['direct-sessions'] });
    if (isConnectedHere(call) && !isConnectedHere(previousCall)) {
      openTalkScreen(call);
      goOnDuty();
    }
  }

  function handleStoreChange() {
    const previousSettings = settings;
    settings = getSettings();
    const hasLeftRadio =
      settings.selectedOrgId !== previousSettings.selectedOrgId ||
      (previousSettings.onDuty && !settings.onDuty);
    const { outgoing, active } = snapshot;
    publishSnapshot();
    if (!hasLeftRadio) return;
    // The other party must not keep talking to a device that has stopped listening.
    for (const call of [outgoing, active]) {
      if (call?.isLocal && call.orgId === previousSettings.selectedOrgId) tracker.closeCall(call.id, 'end');
    }
  }

  /** Rings `userId`, by default in the selected organisation. It rejects with an `ApiError`. */
  async function startCall({ userId, kind, orgId = getSettings().selectedOrgId }) {
    if (snapshot.pendingUserId) return;
    if (radio.getSnapshot().connection === 'offline')
      throw new ApiError({ code: NETWORK_ERROR_CODE, message: 'a call needs an open socket' });
    publishSnapshot({ pendingUserId: userId });
    try {
      const { data } = await api.post(`/orgs/${orgId}/direct-sessions`, { userId, kind });
      const knownCall = tracker.getCall(data.id);
      goOnDuty();
      tracker.applyReport(data, { isLocal: true, isMinimised: false });
      if (isConnectedHere(knownCall)) openTalkScreen(knownCall);
    } finally {
      publishSnapshot({ pendingUserId: null });
    }
  }

  async function acceptCall(id) {
    if (tracker.getCall(id)?.isAccepting) return;
    tracker.updateCall(id, { isAccepting: true, isLocal: true });
    try {
      tracker.applyReport((await api.post(`/direct-sessions/${id}/accept`)).data, { isLocal: true });
    } catch (error) {
      // The socket confirmed the acceptance, and only the response was lost.
      if (tracker.getCall(id)?.state === 'active') return;
      tracker.updateCall(id, { isAccepting: false, isLocal: false });
      radio.playTone('error');
      store.dispatch(showToast({ message: getErrorMessage(error, i18n.t), tone: 'error' }));
      await tracker.syncCall(id);
    }
  }

  function handlePttPress(source) {
    const { incoming, outgoing } = snapshot;
    // An on-screen button names its own channel, and a press during a latched transmission must end it.
    if (source === 'screen' || radio.getSnapshot().transmit.phase !== 'idle') return false;
    // A key in a pocket must not change the duty status or the organisation.
    if (incoming?.orgId === settings.selectedOrgId && settings.onDuty) {
      acceptCall(incoming.id);
      return true;
    }
    // Words for a callee who has not answered yet must not go out on the channel.
    if (outgoing?.isLocal) radio.playTone('error');
    return Boolean(outgoing?.isLocal);
  }

  tracker.onChange(handleCallChange);
  store.subscribe(handleStoreChange);
  session.subscribe(tracker.forgetCalls);
  radio.interceptPress(handlePttPress);

  const directTalk = {
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
    startCall,
    acceptCall,
    declineCall: (id) => tracker.closeCall(id, 'decline'),
    /** Cancels an outgoing call or ends an active one. */
    endCall: (id) => tracker.closeCall(id, 'end'),
    setMinimised: (id, isMinimised) => tracker.updateCall(id, { isMinimised }),
  };
  startRinger(runtime, directTalk);
  startCallNotices(runtime, tracker);
  startCallReceipts(runtime, tracker);
  return directTalk;
}
