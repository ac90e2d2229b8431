import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/support/environment.mjs';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/dist');

function readBundleFiles(platform, extension) {
  const directory = path.join(
    EXPORT_DIRECTORY,
    platform === 'web' ? '' : 'phones',
    '_expo/static/js',
    platform,
  );
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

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
