const PUSH_TYPES_BY_STATE = { ringing: 'direct.ringing', missed: 'direct.missed' };

/** Tells the server of each incoming call that this phone has learnt of, so that no push repeats it here. */
export function startCallReceipts({ adapters, api }, tracker) {
  if (!adapters.push.isSupported) return;

  tracker.onChange((call, previousCall) => {
    const type = PUSH_TYPES_BY_STATE[call?.state];
    // A missed call is announced only by a device that has rung.
    const isPresented = call?.state === 'ringing' ? !previousCall : previousCall?.state === 'ringing';
    if (!type || !call.isIncoming || !isPresented) return;
    // A lost receipt costs one duplicate notification.
    api.post('/push-receipts', { type, sessionId: call.id }).catch(() => {});
  });
}
