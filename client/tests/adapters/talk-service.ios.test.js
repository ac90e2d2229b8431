import { installPhone, startPhone } from '../helpers/start-phone';

const isInterrupted = (phone) => phone.runtime.radio.getSnapshot().isInterrupted;

/** The adapter and the library both log a refused activation. */
function silenceActivationLogs() {
  for (const method of ['warn', 'log']) jest.spyOn(console, method).mockImplementation(() => {});
}

test('keeps the audio engine running on duty, with the microphone closed', async () => {
  const phone = await startPhone();

  await phone.advance(10_000);

  expect(phone.audio.state).toMatchObject({ isSessionActive: true, isRunning: true, isRecording: false });
});

test('without the opt-in, a click on the locked screen fails and reception goes on', async () => {
  const phone = await startPhone({ settings: { pttKeyCode: 85 } });
  phone.appState.setActive(false);

  phone.device.clickMediaKey(85);
  await phone.advance(200);

  expect(phone.runtime.radio.getSnapshot().notice.reason).toBe('microphoneFailed');
  expect(phone.audio.state).toMatchObject({ isRecording: false, isRunning: true });
});

test('a recorder that cannot start leaves the audio engine running', async () => {
  const phone = await startPhone();
  phone.audio.state.recorderError = 'Failed to start audio engine for recording';

  phone.runtime.radio.press('screen');
  await phone.advance(200);

  expect(phone.audio.state.isRunning).toBe(true);
});

describe('talk while locked', () => {
  const settings = { lockedScreenTalk: true, pttKeyCode: 85 };

  test('keeps the recorder open and sends nothing', async () => {
    const phone = await startPhone({ settings });

    await phone.advance(1000);

    expect([phone.audio.state.isRecording, phone.getSentPackets()]).toEqual([true, []]);
  });

  test('transmits only what follows the click, and leaves the recorder open', async () => {
    const phone = await startPhone({ settings });
    phone.appState.setActive(false);
    await phone.advance(1000);

    phone.device.clickMediaKey(85);
    await phone.advance(200);
    expect(phone.getSentPackets()).toHaveLength(10);

    phone.device.clickMediaKey(85);
    await phone.advance(200);
    expect([phone.getTransmitPhase(), phone.audio.state.isRecording]).toEqual(['idle', true]);
  });

  test('still transmits after a phone call', async () => {
    silenceActivationLogs();
    const phone = await startPhone({ settings });
    phone.appState.setActive(false);
    phone.setPhoneCall(true);
    await phone.advance(5000);
    phone.setPhoneCall(false);
    await phone.advance(0);

    phone.device.clickMediaKey(85);
    await phone.advance(200);

    expect(phone.getSentPackets()).toHaveLength(10);
  });

  test.each([[{ onDuty: false }], [{ lockedScreenTalk: false }]])('%j closes the recorder', async (patch) => {
    const phone = await startPhone({ settings });

    await phone.updateSettings(patch);

    expect(phone.audio.state.isRecording).toBe(false);
  });
});

test('mixes with other audio unless a headset button is mapped', async () => {
  const phone = await startPhone();
  expect(phone.audio.state.sessionOptions).toContain('mixWithOthers');

  await phone.updateSettings({ pttKeyCode: 85 });

  expect(phone.audio.state.sessionOptions).not.toContain('mixWithOthers');
});

describe('with a headset button mapped', () => {
  const isMixing = (phone) => phone.audio.state.sessionOptions.includes('mixWithOthers');

  async function startInBackground() {
    silenceActivationLogs();
    const phone = await startPhone({ settings: { pttKeyCode: 85 } });
    phone.appState.setActive(false);
    return phone;
  }

  function startMusic(phone) {
    phone.audio.state.requiresMixing = true;
    phone.audio.emit('interruption', { type: 'began', shouldResume: false });
    return phone.advance(1100);
  }

  test('reception resumes beside music that another app starts', async () => {
    const phone = await startInBackground();

    await startMusic(phone);

    expect([isInterrupted(phone), phone.audio.state.isRunning]).toEqual([false, true]);
  });

  test('the return to the foreground makes the session exclusive again', async () => {
    const phone = await startInBackground();
    await startMusic(phone);

    phone.audio.state.requiresMixing = false;
    phone.appState.setActive(true);
    await phone.advance(0);

    expect(isMixing(phone)).toBe(false);
  });

  test('a phone call pauses reception, and its end restores the exclusive session', async () => {
    const phone = await startInBackground();
    phone.setPhoneCall(true);
    await phone.advance(5000);
    expect(isInterrupted(phone)).toBe(true);

    phone.setPhoneCall(false);
    await phone.advance(0);

    expect([isInterrupted(phone), isMixing(phone)]).toEqual([false, false]);
  });

  test('reception resumes beside music that restarts after a phone call', async () => {
    const phone = await startInBackground();
    phone.setPhoneCall(true);
    await phone.advance(5000);

    phone.audio.state.requiresMixing = true;
    phone.setPhoneCall(false);
    await phone.advance(1100);

    expect([isInterrupted(phone), phone.audio.state.isRunning]).toEqual([false, true]);
  });
});

test('an engine that stopped without an event restarts on the return to the foreground', async () => {
  const phone = await startPhone();
  phone.appState.setActive(false);
  phone.audio.state.isRunning = false;

  phone.appState.setActive(true);
  await phone.advance(0);

  expect(phone.audio.state.isRunning).toBe(true);
});

test('the earpiece route turns the speaker off', async () => {
  const phone = await startPhone();
  expect(phone.audio.state.sessionOptions).toContain('defaultToSpeaker');

  await phone.updateSettings({ audioRoute: 'earpiece' });

  expect(phone.audio.state.sessionOptions).not.toContain('defaultToSpeaker');
});

test('an interruption that never ends is cleared by the return to the foreground', async () => {
  const phone = await startPhone();
  phone.audio.emit('interruption', { type: 'began', shouldResume: false });

  phone.appState.setActive(true);
  await phone.advance(0);

  expect([isInterrupted(phone), phone.audio.state.isRunning]).toEqual([false, true]);
});

test('going on duty during a call starts listening when the call ends', async () => {
  silenceActivationLogs();
  const installedPhone = installPhone();
  installedPhone.audio.state.hasCallPriority = true;
  const phone = await startPhone({ phone: installedPhone });
  expect(isInterrupted(phone)).toBe(true);

  phone.audio.state.hasCallPriority = false;
  await phone.advance(1000);

  expect([isInterrupted(phone), phone.audio.state.isRunning]).toEqual([false, true]);
});
