import { screen } from '@testing-library/react-native';

import { renderOnChannel } from '../helpers/talk-driver';

async function renderSettings(options) {
  const driver = await renderOnChannel({ url: '/settings', ...options });
  return { ...driver, getSettings: () => driver.runtime.store.getState().settings };
}

test.each([
  ['On duty', { onDuty: false }],
  ['Tones', { tonesOn: false }],
  ['Vibration', { hapticsOn: false }],
  ['Data saver', { dataSaver: true }],
])('the %s switch saves its setting', async (label, expectedSettings) => {
  const { pressControl, getSettings } = await renderSettings();

  await pressControl(label, 'switch');

  expect(getSettings()).toMatchObject(expectedSettings);
});

test.each([
  [/Talk mode/, /Toggle/, { talkMode: 'toggle' }],
  [/Audio output/, /Earpiece/, { audioRoute: 'earpiece' }],
  [/Theme/, /Dark/, { theme: 'dark' }],
  [/Language/, /English/, { language: 'en' }],
])('the %s picker saves its setting', async (rowName, optionName, expectedSettings) => {
  const { pressControl, getSettings } = await renderSettings();
  await pressControl(rowName);

  await pressControl(optionName, 'radio');

  expect(getSettings()).toMatchObject(expectedSettings);
});

test('choosing French translates the screen without a restart', async () => {
  const { pressControl } = await renderSettings();
  await pressControl(/Language/);

  await pressControl(/Français/, 'radio');

  expect(await screen.findByText('Économie de données')).toBeOnTheScreen();
  expect(screen.queryByText('Redémarrer')).toBeNull();
});

test('choosing Arabic offers the restart that mirrors the layout', async () => {
  const { runtime, pressControl } = await renderSettings();
  await pressControl(/Language/);
  await pressControl(/العربية/, 'radio');

  await pressControl('إعادة التشغيل');

  expect(runtime.adapters.locale.getLayoutDirection()).toBe('rtl');
});

test('location sharing waits for consent', async () => {
  const { pressControl, getSettings } = await renderSettings();

  await pressControl('Share my location', 'switch');

  expect(screen.getByText('Share your location?')).toBeOnTheScreen();
  expect(getSettings().sharingOn).toBe(false);
});

test('signing out asks first', async () => {
  const { runtime, pressControl } = await renderSettings();

  await pressControl(/Sign out/);

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(runtime.session.getSnapshot().status).toBe('signedIn');
});
