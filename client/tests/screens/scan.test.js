import { screen } from '@testing-library/react-native';

import { replaceOrganisation, startSpeechOn } from '../helpers/dispatch-driver';
import { buildChannel, buildOrganisation, USER_ID } from '../helpers/fixtures';
import { pressButton } from '../helpers/interactions';
import { renderOnChannel, runInAct } from '../helpers/talk-driver';

const ROUTE_NAMES = ['North', 'South', 'East', 'West', 'Harbour'];
const CHANNELS = [
  buildChannel(),
  ...ROUTE_NAMES.map((name) => buildChannel({ id: name, name, isDispatch: true })),
];

async function renderScanning(scanChannelIds, options) {
  const driver = await renderOnChannel({ channels: CHANNELS, settings: { scanChannelIds }, ...options });
  for (const channelKey of scanChannelIds)
    await driver.receiveEvent({ type: 'joined', channelKey, onlineUserIds: [] });
  return driver;
}

const getLastEvent = ({ adapters }, type) =>
  adapters.socket.current.sentEvents.findLast((event) => event.type === type);

test('the picker scans a fourth channel and then disables the rest', async () => {
  const driver = await renderScanning(['North', 'South', 'East']);

  await pressButton('Scan · 3');
  await driver.pressControl('West', 'switch');

  expect(getLastEvent(driver, 'scan').channelKeys).toEqual(['North', 'South', 'East', 'West']);
  expect(screen.getByRole('switch', { name: 'Harbour' })).toBeDisabled();
});

test('a deleted channel does not count against the limit', async () => {
  await renderScanning(['North', 'ch_deleted']);

  expect(await screen.findByRole('button', { name: 'Scan · 1' })).toBeOnTheScreen();
});

test('without dispatch channels the picker says how to get one', async () => {
  await renderOnChannel({ organisation: buildOrganisation({ role: 'member' }) });

  await pressButton('Scan');

  expect(screen.getByText(/^Ask a supervisor/)).toBeOnTheScreen();
});

test('scanned speech is named, and the reply goes to its channel', async () => {
  const driver = await renderScanning(['North']);
  const endSpeech = await startSpeechOn(driver, 'North');
  expect(screen.getByText('Luis Bravo on North')).toBeOnTheScreen();
  await endSpeech();

  await runInAct(() => screen.getByRole('button', { name: 'Reply to North' }).props.onResponderGrant());
  await driver.grantFloor();

  expect(getLastEvent(driver, 'floor.request').channelKey).toBe('North');
  expect(screen.getByRole('button', { name: 'Replying to North' })).toBeOnTheScreen();
});

test('the channel list marks missed speech until it is played', async () => {
  const driver = await renderScanning(['North', 'South'], { url: '/' });
  const endFirst = await startSpeechOn(driver, 'North', { streamId: 1, holderId: USER_ID });
  const endSecond = await startSpeechOn(driver, 'South', { streamId: 2 });
  await endSecond();
  await endFirst();
  expect(screen.getByRole('button', { name: /^South.*Scan, 1 missed/ })).toBeOnTheScreen();

  await pressButton('Play what you missed on South');

  expect(driver.runtime.radio.getSnapshot().receiving).toMatchObject({ channelKey: 'South', isReplay: true });
  expect(screen.queryByText(/1 missed/)).toBeNull();
});

test('a downgrade locks Scan at once', async () => {
  const driver = await renderScanning(['North']);

  await replaceOrganisation(driver, buildOrganisation({ plan: 'free' }));
  await pressButton('Scan, needs Premium');

  expect(screen.getByText(/^Listen to up to 4 dispatch channels/)).toBeOnTheScreen();
});
