const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } = appConfig;

// Native builds are made at the repository root, so this project needs no plugins or icons.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single' },
};
