const createAppConfig = require('../app.config.js');

module.exports = (context) => ({
  ...createAppConfig(context),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
});
