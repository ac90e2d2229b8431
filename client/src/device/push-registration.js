import { createSerialQueue } from '~/utils/serial-queue';

/** Registers the device's push token for each session, and again when the platform replaces the token. */
export function startPushRegistration({ adapters, api, session, radio }) {
  const { push } = adapters;
  if (!push.isSupported) return;
  const enqueueTask = createSerialQueue();
  let device = null;
  let registration = null;

  async function registerDevice() {
    // The snapshot is a new object for each sign-in, and the server ties a token to one session.
    const sessionSnapshot = session.getSnapshot();
    if (sessionSnapshot.status !== 'signedIn') return;
    device ??= await push.getDevice();
    const { token } = device;
    const isRegistered = registration?.sessionSnapshot === sessionSnapshot && registration.token === token;
    if (isRegistered || session.getSnapshot() !== sessionSnapshot) return;
    await api.post('/devices', device);
    registration = { sessionSnapshot, token };
  }

  function scheduleRegistration() {
    // The next connection tries again.
    enqueueTask(registerDevice).catch((error) =>
      adapters.crashReporter.reportError('Registering for push', error),
    );
  }

  session.subscribe(scheduleRegistration);
  radio.onEvent('connected', scheduleRegistration);
  push.onDeviceChange((nextDevice) => {
    device = nextDevice;
    scheduleRegistration();
  });
}
