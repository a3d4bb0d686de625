const appConfig = require('../app.config');

module.exports = {
  ...appConfig,
  name: 'Longhand Dev',
  platforms: [...appConfig.platforms, 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev` },
  android: { ...appConfig.android, package: `${appConfig.android.package}.dev` },
  web: { output: 'single' },
};
