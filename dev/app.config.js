const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: productionConfig } = getConfig(path.dirname(__dirname), {
  isPublicConfig: true,
  skipPlugins: true,
});

// Native projects are generated from the root config, so the dev server needs
// only the fields that the running app and the development build read.
const { name, slug, scheme, version, userInterfaceStyle } = productionConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  ios: { bundleIdentifier: productionConfig.ios.bundleIdentifier },
  android: { package: productionConfig.android.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
};
