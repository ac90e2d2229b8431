import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

/** Presses the SOS button and leaves it down. */
export async function pressSosButton(page) {
  await page.getByRole('button', { name: 'SOS, hold for 2 seconds' }).hover();
  await page.mouse.down();
}

/** Holds the SOS button until the sender's banner shows `expectedTitle`. */
export async function holdSosButton(page, expectedTitle) {
  await pressSosButton(page);
  await expect(page.getByRole('region', { name: expectedTitle })).toBeVisible();
  await page.mouse.up();
}

/** Sends an alert as `user` through the API. Resolves to the alert, with its route in `path`. */
export async function postAlert(user, fields) {
  const alert = await user.post(`/orgs/${user.orgId}/sos-alerts`, { id: randomUUID(), ...fields });
  return { ...alert, path: `/orgs/${user.orgId}/sos-alerts/${alert.id}` };
}
