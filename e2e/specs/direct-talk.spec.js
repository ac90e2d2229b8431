import { readRecording } from '../support/audio-recorder.js';
import { getAudibleSegments, measureCorrelation, MIN_CAPTURE_CORRELATION } from '../support/correlation.js';
import { expect, test as base } from '../support/fixtures.js';
import { enableAudio, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';

const RING_TIMEOUT_MS = 30_000;
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_AUDIBLE_SEGMENT_COUNT = 9;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const test = base.extend({
  team: async ({ api }, use) => {
    const { users, channels } = await api.createTeam({
      users: [{ displayName: 'Olga Owner' }, { displayName: 'Ann Caller' }, { displayName: 'Ben Callee' }],
    });
    await use({ owner: users[0], caller: users[1], callee: users[2], channelId: channels[0].id });
  },
  /** Opens both parties on the channel, and rings the callee from its member list. */
  startRing: ({ openApp, team }, use) =>
    use(async (options) => {
      const path = `/channels/${team.channelId}`;
      const callerPage = await openApp({ user: team.caller, path, ...options });
      const calleePage = await openApp({ user: team.callee, path, ...options });
      await enableAudio(callerPage);
      await enableAudio(calleePage);
      await callerPage.getByText('Members · 3').click();
      await getButton(callerPage, 'Direct talk with Ben Callee').click();
      await expect(calleePage.getByRole('dialog')).toContainText('Ann Caller');
      return { callerPage, calleePage };
    }),
});

test('acceptance check 5: an unanswered direct talk is missed on both sides after 30 s', async ({
  startRing,
  advanceServerClock,
}) => {
  const { callerPage, calleePage } = await startRing();
  await expect(callerPage.getByRole('dialog')).toContainText('Ringing');

  await advanceServerClock(RING_TIMEOUT_MS);

  for (const page of [callerPage, calleePage]) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Back').click();
  }
  await calleePage.getByRole('tab', { name: 'Direct, 1 missed' }).click();
  await expect(calleePage.getByRole('button', { name: /^Ann Caller, Missed/ })).toBeVisible();
  await expect(calleePage.getByRole('tab', { name: 'Direct', exact: true })).toBeVisible();
  await callerPage.getByRole('tab', { name: 'Direct', exact: true }).click();
  await expect(callerPage.getByRole('button', { name: /^Ben Callee, They missed it/ })).toBeVisible();
});

test('a direct talk carries speech both ways, to nobody else, survives a reload and ends in silence', async ({
  team,
  startRing,
  connectSocket,
  advanceServerClock,
}) => {
  const owner = await connectSocket(team.owner);
  await owner.joinChannel(team.channelId);
  const { callerPage, calleePage } = await startRing({ recordAudio: true, reducedMotion: 'reduce' });

  await calleePage.keyboard.press('Space');
  for (const page of [callerPage, calleePage]) await expect(getButton(page, 'End')).toBeVisible();
  await waitForPttLabel(callerPage, 'Hold to talk');
  await pressPttButton(callerPage);
  await waitForPttLabel(calleePage, 'Listening');
  // The recording starts with the ring, which is not part of the caller's speech.
  const ringSampleCount = (await readRecording(calleePage, 'output')).samples.length;
  const readSpeech = async () => (await readRecording(calleePage, 'output')).samples.slice(ringSampleCount);
  await expect
    .poll(async () => getAudibleSegments(await readSpeech()).length, { intervals: [4500, 1000] })
    .toBeGreaterThanOrEqual(MIN_AUDIBLE_SEGMENT_COUNT);
  const speech = await readSpeech();
  await callerPage.mouse.up();
  const microphone = await readRecording(callerPage, 'microphone');
  expect(measureCorrelation(speech, microphone.samples)).toBeGreaterThan(MIN_CAPTURE_CORRELATION);

  await calleePage.reload();
  await enableAudio(calleePage);
  await pressPttButton(calleePage);
  await waitForPttLabel(callerPage, 'Listening');
  await calleePage.mouse.up();
  await waitForPttLabel(callerPage, 'Hold to talk');

  await advanceServerClock(SILENCE_TIMEOUT_MS);
  for (const page of [callerPage, calleePage]) await expect(getButton(page, 'Ring again')).toBeVisible();
  expect(
    owner.events.filter(({ type }) => ['audio', 'floor.granted', 'direct.state'].includes(type)),
  ).toEqual([]);
});
