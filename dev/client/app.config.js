module.exports = require('@walkie/client/app.config');
