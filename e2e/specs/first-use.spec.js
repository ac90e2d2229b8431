import { createEmailAddress } from '../support/api-client.js';
import { expect, test } from '../support/fixtures.js';
import { setUpProfile, signInByEmail } from '../support/sign-in-screen.js';
import { pressPttButton, waitForPttLabel } from '../support/talk-screen.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('a new user creates a group, invites someone and is heard, by following the prompts', async ({
  openApp,
  waitForMail,
}) => {
  const ownerPage = await openApp();
  await signInByEmail(ownerPage, createEmailAddress(), waitForMail);
  await setUpProfile(ownerPage, 'Nina Berg');
  await clickButton(ownerPage, 'Create an organisation');
  await ownerPage.getByLabel('Organisation name').fill('Sunday Riders');
  await clickButton(ownerPage, /^Create$/);
  await clickButton(ownerPage, 'Create a channel');
  await ownerPage.getByLabel('Channel name').fill('Ride');
  await clickButton(ownerPage, 'Create channel');
  await clickButton(ownerPage, 'Invite people');
  await clickButton(ownerPage, 'Create invite');
  const code = await ownerPage.getByTestId('invite-code').textContent();
  await clickButton(ownerPage, 'Back');

  const guestPage = await openApp({ path: `/invite/${code}` });
  await signInByEmail(guestPage, createEmailAddress(), waitForMail);
  await setUpProfile(guestPage, 'Jo Novak');
  await clickButton(guestPage, /^Join$/);
  await clickButton(guestPage, /^Ride,/);
  await waitForPttLabel(guestPage, 'Hold to talk');

  await expect(ownerPage.getByRole('button', { name: 'Invite people' })).toBeHidden();
  await clickButton(ownerPage, /^Ride, 2 online/);
  await waitForPttLabel(ownerPage, 'Hold to talk');
  await pressPttButton(ownerPage);

  await waitForPttLabel(guestPage, 'Listening');
  await expect(guestPage.getByTestId('talk-status')).toContainText('Nina Berg');
});
