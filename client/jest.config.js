const PLATFORM_TEST_DIRECTORIES = '(screens|components|hooks|contexts|adapters)';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
  'supercluster',
  'kdbush',
];

const sharedOptions = {
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/setup/empty-module.js', '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

/** Plain JavaScript without React Native, and the browser's adapters (`*.web.test.js`). */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testEnvironment: 'node',
  testPathIgnorePatterns: ['/tests/system/'],
  testRegex: [`/tests/(?!${PLATFORM_TEST_DIRECTORIES}/).*\\.test\\.js$`, '/tests/.*\\.web\\.test\\.js$'],
  transform: { '\\.m?js$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
};

/** `*.ios.test.js` and `*.android.test.js` run under their own preset only. */
function createPlatformProject(platform, otherPlatform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: [`<rootDir>/tests/@${PLATFORM_TEST_DIRECTORIES}/**/*.test.js`],
    testPathIgnorePatterns: [`\\.(web|${otherPlatform})\\.test\\.js$`],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/tests/setup/native-modules.js'],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios', 'android'), createPlatformProject('android', 'ios')],
  // The first render of a file transpiles the whole app when the cache is cold.
  testTimeout: 120_000,
};
