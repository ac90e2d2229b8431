import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';
import { expect, test } from '../support/fixtures.js';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/dist');

function readBundleFiles(platform, extension) {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

test.use({ exportDirectory: EXPORT_DIRECTORY });

for (const platform of ['web', 'android', 'ios']) {
  test(`the ${platform} bundle has no module from dev/`, () => {
    const sources = readBundleFiles(platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);

    expect(sources).toContain('/client/index.js');
    expect(sources.filter((source) => /^\/(dev|e2e|bench)\//.test(source))).toEqual([]);
  });

  test(`the ${platform} bundle does not name the test login's route`, () => {
    expect(readBundleFiles(platform, '.js').map((bundle) => bundle.includes('/auth/dev'))).not.toContain(
      true,
    );
  });
}

test('the web export shows the sign-in screen with no console error', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
