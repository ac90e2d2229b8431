/** Tests that need g++ and libopus-dev, or generate the native projects. */
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/system/*.test.js'],
  transform: { '\\.js$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  testTimeout: 120_000,
};
