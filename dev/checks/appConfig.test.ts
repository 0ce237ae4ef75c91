import { createAppConfig } from '../../app.config';
import { colors } from '@/theme/tokens';
import { releaseEnvironment } from './releaseEnvironment';

function createReleaseConfig(overrides = {}) {
  return createAppConfig({ NODE_ENV: 'production', ...releaseEnvironment, ...overrides });
}

it('accepts a release with an HTTPS address and both Maps keys', () => {
  expect(createReleaseConfig().scheme).toBe('muras');
});

it.each(['http://api.muras.test', 'api.muras.test', 'https://', '', undefined])(
  'refuses a release with the API address %p',
  apiUrl => {
    expect(() => createReleaseConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// address',
    );
  },
);

it.each(['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'])(
  'refuses a release without %s',
  name => {
    expect(() => createReleaseConfig({ [name]: '' })).toThrow(`${name} is not set`);
  },
);

it('accepts a development build with no settings', () => {
  expect(createAppConfig({ NODE_ENV: 'development' }).scheme).toBe('muras');
});

it('gives both stores the build number', () => {
  expect(createReleaseConfig({ BUILD_NUMBER: '42' })).toMatchObject({
    android: { versionCode: 42 },
    ios: { buildNumber: '42' },
  });
});

it("draws the native background in the app's background color", () => {
  expect(createReleaseConfig().backgroundColor).toBe(colors.background);
});
