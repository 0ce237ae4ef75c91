const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Babel inlines the API address, so a transform cached for one address is wrong for another.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, {
  input: './global.css',
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
