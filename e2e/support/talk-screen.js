import { expect } from '@playwright/test';

/** Returns the PTT button of the screen in front. */
export function getPttButton(page) {
  return page.getByTestId('ptt-button').filter({ visible: true }).last();
}

/** Waits until the PTT button's accessible name is `label`. */
export function waitForPttLabel(page, label) {
  return expect(getPttButton(page)).toHaveAccessibleName(label);
}

/** Taps the page, as a browser requires before it plays audio, and waits until the channel is clear. */
export async function enableAudio(page) {
  await expect(getPttButton(page)).toBeEnabled();
  await page.keyboard.press('x');
  await waitForPttLabel(page, 'Hold to talk');
}

/** Presses the PTT button with the mouse and keeps it down. `page.mouse.up()` releases it. */
export async function pressPttButton(page) {
  await getPttButton(page).hover();
  await page.mouse.down();
}

/** Does what `enableAudio` does, on a screen that has the talk bar. */
export async function enableTalkBarAudio(page) {
  const talkBar = page.getByTestId('talk-bar');
  await expect(talkBar).toBeVisible();
  await page.keyboard.press('x');
  await expect(talkBar).toContainText('Channel clear');
}
