const { inlineRequiresPlugin } = require('metro-transform-plugins');

module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads the app again for each test file; this limits that to the modules that the file uses.
  env: { test: { plugins: [[inlineRequiresPlugin, { memoizeCalls: true }]] } },
};
