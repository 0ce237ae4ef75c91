const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// Babel inlines the API address, so a transform cached for one address is wrong for another.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
