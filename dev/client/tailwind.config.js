module.exports = {
  ...require('@walkie/client/tailwind.config'),
  content: ['../../client/app/**/*.js', '../../client/src/**/*.js', './src/**/*.js'],
};
