/** Signs in on `page` with the code that the server mails to `email`. */
export async function signInByEmail(page, email, waitForMail) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const [code] = /\b\d{6}\b/.exec((await waitForMail(email)).text);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Completes Profile setup. */
export async function setUpProfile(page, displayName) {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
}
