import { expect } from '@playwright/test';

/** Resolves to the pushes that the fake sender was given for `user`, oldest first. */
export async function listPushes(user) {
  return (await user.get(`/dev/pushes?userId=${user.id}`)).items;
}

/** Resolves to the first push to `user` whose `data` has every field of `expectedData`. */
export async function waitForPush(user, expectedData) {
  const isMatch = ({ data }) => Object.entries(expectedData).every(([key, value]) => data[key] === value);
  const findPush = async () => (await listPushes(user)).find(isMatch);
  await expect.poll(findPush, { message: `push with ${JSON.stringify(expectedData)}` }).toBeDefined();
  return findPush();
}
