import { screen, within } from '@testing-library/react-native';

import { replaceOrganisation, startSpeechOn } from '../helpers/dispatch-driver';
import { buildOrganisation } from '../helpers/fixtures';
import { pressButton } from '../helpers/interactions';
import { renderOnChannel, runInAct, SPEAKER_ID } from '../helpers/talk-driver';

async function openBroadcastSheet() {
  const driver = await renderOnChannel({ url: '/admin' });
  await pressButton(/^Broadcast/);
  return driver;
}

test('holding the button broadcasts, and the report names who missed it', async () => {
  const driver = await openBroadcastSheet();
  const getButton = () => within(screen.getByTestId('broadcast-pane')).getByTestId('ptt-button');

  await runInAct(() => getButton().props.onResponderGrant());
  await driver.grantFloor();
  expect(driver.runtime.radio.getSnapshot().transmit.channelKey).toBe('broadcast');
  await runInAct(() => getButton().props.onResponderRelease());
  const counts = { durationMs: 5000, recipientCount: 40, deliveredCount: 39 };
  await driver.receiveEvent({ type: 'broadcast.report', ...counts, missedUserIds: [SPEAKER_ID] });

  expect(screen.getByText('Delivered to 39 of 40')).toBeOnTheScreen();
  expect(screen.getByText('Luis Bravo')).toBeOnTheScreen();
});

test('after the sheet closes, a key talks on the channel again', async () => {
  const { runtime } = await openBroadcastSheet();

  await pressButton('Close');
  await runInAct(() => runtime.radio.press('key'));

  expect(runtime.radio.getSnapshot().transmit.channelKey).toBe('ch_yard');
});

test('a downgrade closes the sheet and locks Broadcast', async () => {
  const driver = await openBroadcastSheet();

  await replaceOrganisation(driver, buildOrganisation({ plan: 'free' }));
  await pressButton('Broadcast, needs Premium');

  expect(screen.queryByTestId('broadcast-pane')).toBeNull();
  expect(screen.getByText(/^One announcement reaches every channel/)).toBeOnTheScreen();
});

test('a listener sees the sender on any screen, until the broadcast ends', async () => {
  const driver = await renderOnChannel({ url: '/settings' });

  const endBroadcast = await startSpeechOn(driver, 'broadcast');
  expect(screen.getByText('To every channel')).toBeOnTheScreen();
  await endBroadcast();

  expect(screen.queryByText('To every channel')).toBeNull();
});

test('a pre-empted speaker sees why for the whole broadcast', async () => {
  const driver = await renderOnChannel();
  await driver.startTransmission();

  const preemption = { reason: 'preempted', preemptedBy: SPEAKER_ID, preemptedByKind: 'broadcast' };
  await driver.receiveEvent({ type: 'floor.released', streamId: 1, ...preemption });
  await startSpeechOn(driver, 'broadcast');
  await runInAct(() => driver.adapters.clock.advance(4000));

  expect(screen.getByText('Broadcast from Luis Bravo')).toBeOnTheScreen();
  expect(screen.getByText(/^It cut you off/)).toBeOnTheScreen();
});

test('missed broadcasts show at connect until they are dismissed', async () => {
  const { receiveEvent } = await renderOnChannel({ url: '/' });
  const broadcasts = ['2027-01-11T08:58:00Z', '2027-01-11T08:50:00Z'].map((startedAt) => ({
    senderId: SPEAKER_ID,
    startedAt,
    durationMs: 5000,
  }));

  await receiveEvent({ type: 'broadcast.missed', broadcasts });
  expect(screen.getByText('You missed 2 broadcasts')).toBeOnTheScreen();
  expect(screen.getByText(/^Latest from Luis Bravo · .* · 0:05$/)).toBeOnTheScreen();
  await pressButton('Dismiss');

  expect(screen.queryByText(/^You missed/)).toBeNull();
});

test('a broadcast that arrived off duty can be played', async () => {
  const driver = await renderOnChannel({ url: '/', settings: { onDuty: false } });
  const endBroadcast = await startSpeechOn(driver, 'broadcast');
  await endBroadcast();

  await pressButton('Play the broadcast');

  expect(driver.runtime.radio.getSnapshot().receiving).toMatchObject({ kind: 'broadcast', isReplay: true });
});
