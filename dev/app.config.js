const createAppConfig = require('../app.config');

module.exports = (context) => {
  const config = createAppConfig(context);
  return {
    ...config,
    name: 'Longhand Dev',
    platforms: [...config.platforms, 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    web: { output: 'single' },
  };
};
