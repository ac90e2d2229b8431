const fs = require('node:fs');
const path = require('node:path');

// Expo serves static files only from inside the project root, and refuses a symbolic link out of it.
const clientDirectory = path.dirname(require.resolve('@walkie/client/package.json'));
fs.cpSync(path.join(clientDirectory, 'public'), path.join(__dirname, 'public'), { recursive: true });

module.exports = require('@walkie/client/create-metro-config').createMetroConfig(__dirname);
