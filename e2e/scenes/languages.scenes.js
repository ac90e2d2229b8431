import { getGeolocation, getPosition, uploadFixes } from '../support/location-fixes.js';
import { expect, test } from '../support/scene-fixtures.js';
import { postAlert } from '../support/sos-screen.js';

const USERS = [
  { displayName: 'Maya Okafor', callsign: 'BASE' },
  { displayName: 'Luis Bravo', callsign: 'VAN7', role: 'supervisor' },
  { displayName: 'ليلى حداد', callsign: 'BIKE2' },
];
const CHANNELS = [{ name: 'Yard' }, { name: 'خط الشمال' }, { name: 'Shift leads', isPrivate: true }];

/** Each tour takes `variants` of every screen, and `wideVariants` of those that change in a wide window. */
const TOURS = [
  { name: 'arabic', language: 'ar', variants: ['light'], wideVariants: ['desktop-dark'] },
  { name: 'french', language: 'fr', variants: ['narrow'], wideVariants: [] },
  { name: 'english', language: 'en', variants: ['large-text'], wideVariants: ['tablet'] },
];

/** The screens, each with a text that shows in every language once it has loaded. */
function listScreens(channel) {
  return [
    { name: 'channels', path: '/', text: 'Shift leads', hasWideLayout: true },
    { name: 'talk', path: `/channels/${channel.id}`, text: 'VAN7' },
    { name: 'ride', path: '/ride', text: 'Luis Bravo' },
    { name: 'map', path: '/map', text: 'ليلى', hasWideLayout: true },
    { name: 'direct', path: '/new-direct-talk', text: 'ليلى' },
    { name: 'admin', path: '/admin', text: 'Yard', hasWideLayout: true },
    { name: 'members', path: '/members', text: 'ليلى' },
    { name: 'settings', path: '/settings', text: 'Maya Okafor' },
    { name: 'dashboard', path: '/dashboard', text: 'ليلى', hasWideLayout: true },
  ];
}

for (const { name, language, variants, wideVariants } of TOURS) {
  test(`main screens in ${name}`, async ({ api, openApp, connectSocket, captureScreen }) => {
    test.slow();
    const { org, users, channels } = await api.createTeam({
      plan: 'premium',
      users: USERS,
      channels: CHANNELS,
    });
    const [maya, luis, layla] = users;
    await uploadFixes(luis, [{ eastM: 300, northM: 240, speedMps: 11.7, batteryLevel: 0.78 }]);
    await uploadFixes(layla, [{ eastM: -300, northM: -450, ageS: 370 }]);
    const page = await openApp({
      user: maya,
      locale: `${language}-MA`,
      permissions: ['microphone', 'geolocation'],
      geolocation: getGeolocation(0, 0),
      settings: { selectedChannelIds: { [org.id]: channels[0].id } },
    });
    const socket = await connectSocket(luis);
    await socket.joinChannel(channels[0].id);

    for (const screen of listScreens(channels[0])) {
      await page.goto(new URL(screen.path, page.url()).href);
      await expect(page.getByRole('main')).toBeVisible();
      // A browser plays nothing until the first key or tap.
      await page.keyboard.press('x');
      const stopTransmission = await socket.startTransmission(channels[0].id);
      await expect(page.getByText(screen.text).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(page, `${name}-${screen.name}`, [
        ...variants,
        ...(screen.hasWideLayout ? wideVariants : []),
      ]);
      await stopTransmission();
    }

    await postAlert(layla, { channelKey: channels[0].id, ...getPosition(-300, -450) });
    await expect(page.getByRole('dialog')).toContainText('ليلى حداد');
    await captureScreen(page, `${name}-sos`, variants);
  });

  test(`sign-in in ${name}`, async ({ openApp, captureScreen }) => {
    const page = await openApp({ locale: language });
    await expect(page.getByPlaceholder(/@example.com/)).toBeVisible();
    await captureScreen(page, `${name}-sign-in`, variants);
  });
}
