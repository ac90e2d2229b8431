import { act } from '@testing-library/react-native';

import { FRAME_MS, FRAME_SAMPLES } from '~/audio/audio-format';

import { buildPacket } from '../fakes/codec';
import { CHANNEL_ID } from '../helpers/fixtures';
import { renderOnChannel, runInAct, STREAM_ID } from '../helpers/talk-driver';

/** The query cache reports the new speaker after a timer. */
const QUERY_NOTIFICATION_DELAY_MS = 10;
const FRAME_COUNT = 50;
const SCREEN_URLS = [`/channels/${CHANNEL_ID}`, '/ride', '/'];

/** Returns a level that differs from frame to frame, as speech does. */
const getAmplitude = (seq) => 0.05 * (1 + (seq % 7));

/** Counts the commits that audio frames cause. Jest's timers, which drive the elapsed time, stand still. */
async function countCommits({ adapters, onCommit }, deliverFrame) {
  await act(() => jest.advanceTimersByTimeAsync(QUERY_NOTIFICATION_DELAY_MS));
  onCommit.mockClear();
  for (let seq = 0; seq < FRAME_COUNT; seq += 1) {
    await runInAct(() => {
      deliverFrame(seq);
      adapters.clock.advance(FRAME_MS);
      adapters.playback.render(FRAME_MS);
    });
  }
  return onCommit.mock.calls.length;
}

async function renderWithProfiler(url) {
  const onCommit = jest.fn();
  return { ...(await renderOnChannel({ url, onCommit })), onCommit };
}

test.each(SCREEN_URLS)('sent audio frames cause no render of %s', async (url) => {
  const app = await renderWithProfiler(url);
  await app.startTransmission();
  const { microphone, socket } = app.adapters;
  socket.current.sentAudio.length = 0;

  const commitCount = await countCommits(app, (seq) =>
    microphone.emitSamples(new Float32Array(FRAME_SAMPLES).fill(getAmplitude(seq))),
  );

  expect(socket.current.sentAudio).toHaveLength(FRAME_COUNT);
  expect(commitCount).toBe(0);
});

test.each(SCREEN_URLS)('received audio frames cause no render of %s', async (url) => {
  const app = await renderWithProfiler(url);
  await app.startSpeech();
  const onLevel = jest.fn();
  app.runtime.radio.subscribeLevel(onLevel);

  const commitCount = await countCommits(app, (seq) =>
    app.adapters.socket.current.receiveAudio({
      streamId: STREAM_ID,
      seq,
      packets: [buildPacket(getAmplitude(seq))],
    }),
  );

  expect(onLevel.mock.calls.length).toBeGreaterThanOrEqual(FRAME_COUNT);
  expect(commitCount).toBe(0);
});

test('the start of speech does cause a render', async () => {
  const app = await renderWithProfiler(SCREEN_URLS[0]);
  app.onCommit.mockClear();

  await app.startSpeech();

  expect(app.onCommit).toHaveBeenCalled();
});
