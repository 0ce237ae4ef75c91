// A zone far from Bishkek exposes any date that is computed in the device's own zone.
process.env.TZ = 'America/Los_Angeles';
process.env.EXPO_PUBLIC_API_URL = 'https://api.muras.test';

const expoPreset = require('jest-expo/jest-preset');

const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'lucide-react-native',
  'three',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/resetState.ts'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  testTimeout: 60_000,
};
