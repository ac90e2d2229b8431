module.exports = require('@walkie/client/babel.config');
