module.exports = require('@walkie/client/create-metro-config').createMetroConfig(__dirname);
