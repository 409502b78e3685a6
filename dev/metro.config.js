const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts.push('sql');
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
