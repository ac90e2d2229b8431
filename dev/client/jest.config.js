const path = require('node:path');

const { projects, testTimeout } = require('@walkie/client/jest.config');

const { moduleNameMapper, transform } = projects.find(({ displayName }) => displayName === 'logic');

/** Tests of the client against the stand-ins. They live here because the client must not depend on dev/. */
module.exports = {
  rootDir: path.join(__dirname, '../../client'),
  roots: [path.join(__dirname, 'tests')],
  moduleNameMapper,
  transform,
  testTimeout,
};
