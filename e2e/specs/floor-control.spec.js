import { readRecording } from '../support/audio-recorder.js';
import {
  getAudibleSegments,
  measureCorrelation,
  measureLatencyMs,
  MIN_CAPTURE_CORRELATION,
} from '../support/correlation.js';
import { expect, test as base } from '../support/fixtures.js';
import { readSpeechSamples } from '../support/speech.js';
import { enableAudio, getPttButton, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';

const MIN_AUDIBLE_SEGMENT_COUNT = 9;
/** Shorter than the heartbeat timeout, so that the speaker's frames renew the floor between steps. */
const CLOCK_STEP_MS = 1000;

const test = base.extend({
  team: async ({ api }, use) => {
    const { users, channels } = await api.createTeam({
      users: [{ displayName: 'Ann Speaker' }, { displayName: 'Ben Listener' }],
    });
    await use({ speaker: users[0], listener: users[1], channelId: channels[0].id });
  },
  openTalkScreen: ({ openApp, team }, use) =>
    use(async (user, options) => {
      const page = await openApp({ user, path: `/channels/${team.channelId}`, ...options });
      await enableAudio(page);
      return page;
    }),
});

test('acceptance check 2: a listener sees the speaker, hears their speech and gets "Channel busy"', async ({
  team,
  openTalkScreen,
}) => {
  const speakerPage = await openTalkScreen(team.speaker, { recordAudio: true });
  const listenerPage = await openTalkScreen(team.listener, { recordAudio: true });

  await pressPttButton(speakerPage);

  await waitForPttLabel(listenerPage, 'Listening');
  await expect(listenerPage.getByText('Ann Speaker', { exact: true })).toBeVisible();
  await expect
    .poll(async () => getAudibleSegments((await readRecording(listenerPage, 'output')).samples).length, {
      intervals: [4500, 1000],
    })
    .toBeGreaterThanOrEqual(MIN_AUDIBLE_SEGMENT_COUNT);
  const output = await readRecording(listenerPage, 'output');
  const microphone = await readRecording(speakerPage, 'microphone');

  await pressPttButton(listenerPage);

  await waitForPttLabel(listenerPage, 'Channel busy');
  await waitForPttLabel(speakerPage, 'Release to listen');
  await speakerPage.mouse.up();

  // The browser's noise suppression and gain control alter the source before the app captures it.
  const correlations = {
    capture: measureCorrelation(output.samples, microphone.samples),
    source: measureCorrelation(output.samples, readSpeechSamples()),
    reversedSource: measureCorrelation(output.samples, readSpeechSamples().reverse()),
  };
  console.log({ correlations, captureToPlayoutMs: measureLatencyMs(microphone, output) });
  expect(correlations.capture).toBeGreaterThan(MIN_CAPTURE_CORRELATION);
  expect(correlations.source).toBeGreaterThan(correlations.reversedSource);
});

test('acceptance check 3: the floor is released at 60 s and the transmission is logged', async ({
  team: { speaker, listener, channelId },
  openTalkScreen,
  connectSocket,
  advanceServerClock,
}) => {
  const observer = await connectSocket(listener);
  await observer.joinChannel(channelId);
  const page = await openTalkScreen(speaker);
  const findRelease = () => observer.events.find(({ type }) => type === 'floor.released');

  await pressPttButton(page);
  await observer.waitForEvent({ type: 'audio' });
  while (!findRelease()) {
    await advanceServerClock(CLOCK_STEP_MS);
    const eventCount = observer.events.length;
    await expect.poll(() => findRelease() ?? observer.events[eventCount], { intervals: [20] }).toBeDefined();
  }

  expect(findRelease().reason).toBe('time_limit');
  await waitForPttLabel(page, "Time's up");
  await expect(page.getByText('1:00')).toBeVisible();
  const { items } = await listener.get(`/channels/${channelId}/transmissions`);
  expect(items).toMatchObject([{ speakerId: speaker.id, durationMs: 60_000 }]);
});

test('acceptance check 11: without microphone permission PTT is disabled and settings are linked', async ({
  team,
  openApp,
}) => {
  const page = await openApp({ user: team.speaker, path: `/channels/${team.channelId}`, permissions: [] });

  await expect(page.getByTestId('talk-status').getByText('Microphone is blocked')).toBeVisible();
  await expect(getPttButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('Allow the microphone')).toBeVisible();
});
