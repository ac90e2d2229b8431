import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createEmailAddress } from '../support/api-client.js';
import { expect, test } from '../support/fixtures.js';
import { uploadFixes } from '../support/location-fixes.js';
import { setUpProfile, signInByEmail } from '../support/sign-in-screen.js';
import { pressPttButton } from '../support/talk-screen.js';

const PHOTO_PATH = path.join(import.meta.dirname, '../../client/assets/icon.png');
const HEIC_PHOTO_PATH = path.join(import.meta.dirname, '../fixtures/photo.heic');
const TWO_USERS = [{ displayName: 'Maya Okafor' }, { displayName: 'Luis Bravo' }];

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a new user creates an organisation, and a second person follows the invite link and talks', async ({
  openApp,
  waitForMail,
}) => {
  const ownerPage = await openApp();
  await signInByEmail(ownerPage, createEmailAddress(), waitForMail);
  await setUpProfile(ownerPage, 'Nina Berg');
  await clickButton(ownerPage, 'Create an organisation');
  await ownerPage.getByLabel('Organisation name').fill('Sunday Riders');
  await clickButton(ownerPage, 'Create');
  await clickButton(ownerPage, 'Create a channel');
  await ownerPage.getByLabel('Channel name').fill('Ride');
  await clickButton(ownerPage, 'Create channel');

  const guestEmail = createEmailAddress();
  await ownerPage.getByRole('tab', { name: 'Admin' }).click();
  await clickButton(ownerPage, 'Invite');
  await ownerPage.getByRole('tab', { name: 'Email' }).click();
  await ownerPage.getByLabel('Their email address').fill(guestEmail);
  await clickButton(ownerPage, 'Send invite');
  await expect(ownerPage.getByLabel('QR code of the invite link')).toBeVisible();
  await clickButton(ownerPage, 'Back');
  await ownerPage.getByRole('tab', { name: 'Channels' }).click();
  const [inviteUrl] = /http\S+\/invite\/\w+/.exec((await waitForMail(guestEmail)).text);

  const guestPage = await openApp({ path: inviteUrl });
  await guestPage.getByRole('button', { name: /^Continue with/ }).click();
  await guestPage.getByLabel('Name', { exact: true }).fill('Omar');
  await guestPage.getByLabel('Email').fill(guestEmail);
  await clickButton(guestPage, 'Sign in');
  await setUpProfile(guestPage, 'Omar Haddad');
  await expect(guestPage.getByText('Join Sunday Riders?')).toBeVisible();
  await clickButton(guestPage, 'Join');
  await guestPage.getByRole('button', { name: /^Ride,/ }).click();
  await pressPttButton(guestPage);

  await expect(
    ownerPage.getByRole('button', { name: /^Ride, 2 online, Omar Haddad is talking/ }),
  ).toBeVisible();
});

test('acceptance check 12: a deleted account is signed out, leaves the map and starts again at Profile setup', async ({
  api,
  openApp,
  waitForMail,
}) => {
  const { users } = await api.createTeam({ users: TWO_USERS });
  const [owner, member] = users;
  await uploadFixes(member, [{ eastM: 0, northM: 0 }]);
  const marker = (await openApp({ user: owner, path: '/map' })).getByRole('button', { name: /^Luis Bravo/ });
  await expect(marker).toBeVisible();
  const page = await openApp({ user: member, path: '/account' });

  await page.getByRole('button', { name: /Delete account/ }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete my account');

  await expect(marker).toBeHidden();
  await signInByEmail(page, member.email, waitForMail);
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('a removed member loses the organisation at once', async ({ api, openApp, consoleErrors }) => {
  consoleErrors.allow(/status of 403/);
  const { users } = await api.createTeam({ users: TWO_USERS });
  const [owner, member] = users;
  const memberPage = await openApp({ user: member });
  await expect(memberPage.getByRole('button', { name: /^Yard/ })).toBeVisible();
  const ownerPage = await openApp({ user: owner, path: `/members/${member.id}` });

  await ownerPage.getByRole('button', { name: /Remove from organisation/ }).click();
  await clickButton(ownerPage, 'Remove');

  await expect(memberPage.getByText('Find your team')).toBeVisible();
});

async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add photo');
  await (await fileChooser).setFiles(file);
}

test('a browser refuses a file that is no photo, and accepts a HEIC photo', async ({ api, openApp }) => {
  const page = await openApp({
    user: await api.createUser({ displayName: 'Maya Okafor' }),
    path: '/profile',
  });

  await choosePhoto(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') });
  await expect(page.getByText(/^That file isn't a photo/)).toBeVisible();

  await choosePhoto(page, HEIC_PHOTO_PATH);
  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 512);
});

test('an uploaded photo is shown, and is part of the exported data', async ({ api, openApp }) => {
  const page = await openApp({
    user: await api.createUser({ displayName: 'Maya Okafor' }),
    path: '/account',
  });
  await page.getByRole('button', { name: 'Profile' }).click();
  await choosePhoto(page, PHOTO_PATH);
  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 512);

  await clickButton(page, 'Back');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export my data/ }).click();

  const exportedData = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exportedData).toMatchObject({
    user: { displayName: 'Maya Okafor' },
    photoJpegBase64: expect.any(String),
  });
});
