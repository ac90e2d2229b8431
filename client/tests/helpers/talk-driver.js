import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMember, CHANNEL_ID, ORG_ID, USER_ID } from './fixtures';
import { renderApp } from './render-app';

export const SPEAKER_ID = 'u_luis';
export const GRANTED_AT_MS = Date.UTC(2027, 0, 11, 8, 58);
export const STREAM_ID = 7;

/** Runs `action`, then the promises and renders that it causes. */
export function runInAct(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Renders the app with the channel selected and joined, and returns the user's and the server's actions. */
export async function renderOnChannel({
  url = `/channels/${CHANNEL_ID}`,
  settings,
  routes,
  ...options
} = {}) {
  const context = await renderApp({
    url,
    settings: { selectedChannelIds: { [ORG_ID]: CHANNEL_ID }, ...settings },
    routes: {
      'GET /channels/:channelId/members': {
        items: [buildMember({ userId: 'u_amir', displayName: 'Amir Khan', callsign: null }), buildMember()],
      },
      ...routes,
    },
    ...options,
  });
  const { adapters } = context;
  const receiveEvent = (event) =>
    runInAct(() => adapters.socket.current.receive({ channelKey: CHANNEL_ID, ...event }));
  const fireOnButton = (eventName, ...eventArguments) =>
    runInAct(() => screen.getByTestId('ptt-button').props[eventName](...eventArguments));

  await screen.findByTestId('ptt-button');
  await runInAct(() => adapters.socket.current.accept());
  await receiveEvent({ type: 'joined', onlineUserIds: [USER_ID, SPEAKER_ID] });

  async function grantFloor() {
    await runInAct(() => adapters.microphone.emitSamples());
    await runInAct(() => adapters.socket.current.answerFloorRequest({ holderId: USER_ID }));
  }

  async function startSpeech() {
    const times = { grantedAt: GRANTED_AT_MS, expiresAt: GRANTED_AT_MS + 60_000 };
    await receiveEvent({
      type: 'floor.granted',
      holderId: SPEAKER_ID,
      streamId: STREAM_ID,
      kind: 'normal',
      isOwn: false,
      ...times,
    });
  }

  return {
    ...context,
    receiveEvent,
    fireOnButton,
    grantFloor,
    startSpeech,
    pressControl: (name, role = 'button') =>
      runInAct(() => fireEvent.press(screen.getByRole(role, { name }))),
    countSentEvents: (type) =>
      adapters.socket.current.sentEvents.filter((event) => event.type === type).length,
    async startTransmission() {
      await fireOnButton('onResponderGrant');
      await grantFloor();
    },
    /** Plays one whole transmission by the other member. */
    async hearSpeech() {
      await startSpeech();
      const packet = adapters.codec.createEncoder({}).encode(new Float32Array(320).fill(0.5));
      for (const seq of [0, 5, 10, 15]) {
        await runInAct(() =>
          adapters.socket.current.receiveAudio({ streamId: STREAM_ID, seq, packets: Array(5).fill(packet) }),
        );
      }
      await receiveEvent({ type: 'floor.released', streamId: STREAM_ID, reason: 'released' });
      await runInAct(() => adapters.playback.render(1000));
    },
  };
}
