const { createMetroConfig } = require('./create-metro-config');

const config = createMetroConfig(__dirname);
config.transformer.minifierPath = require.resolve('./minifier');

module.exports = config;
