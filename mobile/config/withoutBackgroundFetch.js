const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the `fetch` mode. The backup task needs only `processing`. */
module.exports = function withoutBackgroundFetch(appConfig) {
  return withInfoPlist(appConfig, (config) => {
    const infoPlist = config.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return config;
  });
};
