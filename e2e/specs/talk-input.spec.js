import { expect, test as base } from '../support/fixtures.js';
import { enableAudio, getPttButton, pressPttButton } from '../support/talk-screen.js';
import { VIEWPORTS } from '../support/viewports.js';

const test = base.extend({
  /** A desktop on an idle channel, and a second member's socket that observes the floor. */
  desk: async ({ api, openApp, connectSocket }, use) => {
    const { org, users, channels } = await api.createTeam({
      users: [{ displayName: 'Maya Okafor' }, { displayName: 'Luis Bravo' }],
    });
    const observer = await connectSocket(users[1]);
    await observer.joinChannel(channels[0].id);
    const page = await openApp({
      user: users[0],
      settings: { selectedChannelIds: { [org.id]: channels[0].id } },
      viewport: VIEWPORTS.desktop,
    });
    await enableAudio(page);
    const button = getPttButton(page);

    /** Resolves once `start` has taken the floor and `end` has returned it. */
    async function expectHoldToEnd({ start, end }) {
      const startIndex = observer.events.length;
      await start();
      await expect(button).toHaveAccessibleName('Release to listen');
      await end();
      await observer.waitForEvent({ type: 'floor.released' }, startIndex);
      await expect(button).toHaveAccessibleName('Hold to talk');
    }

    const holdMouse = () => pressPttButton(page);

    await use({ page, channel: channels[0], button, observer, expectHoldToEnd, holdMouse });
  },
});

test('a mouse hold transmits until the button is released, even outside the control', async ({ desk }) => {
  const { page, button, expectHoldToEnd, holdMouse } = desk;

  await expectHoldToEnd({
    start: holdMouse,
    end: async () => {
      await page.mouse.move(5, 5);
      await expect(button).toHaveAccessibleName('Release to listen');
      await page.mouse.up();
    },
  });
});

test('the space bar transmits after a mouse click has focused another control', async ({ desk }) => {
  const { page, expectHoldToEnd } = desk;
  await page.getByRole('tab', { name: /Members/ }).click();

  await expectHoldToEnd({ start: () => page.keyboard.down('Space'), end: () => page.keyboard.up('Space') });
});

test('window blur releases the space bar', async ({ desk: { page, expectHoldToEnd } }) => {
  await expectHoldToEnd({
    start: () => page.keyboard.down('Space'),
    end: () => page.evaluate(() => window.dispatchEvent(new Event('blur'))),
  });
});

test('hiding the tab releases a mouse hold', async ({ desk: { page, expectHoldToEnd, holdMouse } }) => {
  await expectHoldToEnd({
    start: holdMouse,
    end: () =>
      page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  });
});

test('a cancelled pointer releases the hold', async ({ desk: { button, expectHoldToEnd, holdMouse } }) => {
  await expectHoldToEnd({ start: holdMouse, end: () => button.dispatchEvent('pointercancel') });
});

test('Enter on the focused button starts and stops a transmission', async ({ desk: { button } }) => {
  await button.press('Enter');
  await expect(button).toHaveAccessibleName('Tap to stop');
  await button.press('Enter');
  await expect(button).toHaveAccessibleName('Hold to talk');
});

test('space in a text field types a space and never transmits', async ({ desk: { page, observer } }) => {
  await page.getByRole('button', { name: 'Your profile' }).click();
  const field = page.getByRole('textbox').first();
  await field.clear();

  await field.pressSequentially('Maya O', { delay: 100 });

  await expect(field).toHaveValue('Maya O');
  await observer.exchangeEvent({ type: 'heartbeat' }, { type: 'heartbeat' });
  expect(observer.events.filter(({ type }) => type === 'floor.granted')).toEqual([]);
});

test('space operates a control that was reached with the keyboard', async ({ desk: { page } }) => {
  const membersTab = page.getByRole('tab', { name: /Members/ });
  await page.getByRole('tab', { name: 'Recent' }).click();
  await page.keyboard.press('Tab');

  await page.keyboard.press('Space');

  await expect(membersTab).toHaveAttribute('aria-selected', 'true');
});

test('the level bars move with the received speech', async ({ desk: { page, observer, channel } }) => {
  await observer.startTransmission(channel.id);
  const bar = page.getByTestId('talk-status').locator('[style*="scaleY"]').first();
  const transforms = new Set();

  await expect
    .poll(async () => transforms.add(await bar.evaluate(({ style }) => style.transform)).size, {
      intervals: [50],
    })
    .toBeGreaterThan(4);
});
