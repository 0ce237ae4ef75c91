import { runExpo } from '../services/expo';
import { releaseEnvironment } from './releaseEnvironment';

const config = JSON.parse(
  runExpo(['config', '--type', 'introspect', '--json'], releaseEnvironment),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const listUsageKeys = texts =>
  Object.keys(texts)
    // The development client removes its own local network text from release builds.
    .filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

describe('the generated Android manifest', () => {
  it('asks only for the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'RECORD_AUDIO', 'ACTIVITY_RECOGNITION'])(
    "removes %s from the libraries' manifests",
    name => {
      expect(listAndroidPermissions({ isRemoved: true })).toContain(name);
    },
  );

  it('lets Route find the installed map apps', () => {
    const intents = manifest.queries.flatMap(query => query.intent);

    expect(intents.map(intent => intent.data[0].$['android:scheme'])).toEqual([
      'https',
      'dgis',
      'yandexmaps',
      'geo',
    ]);
  });

  it('keeps the layout left-to-right in every system language', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  it("keeps the app's data out of cloud backups", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('holds the Android Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });
});

describe('the generated Info.plist', () => {
  it('explains only the permissions that the app uses', () => {
    expect(listUsageKeys(ios.infoPlist)).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['ru', 'ky', 'en'])('has every permission text in %s', language => {
    expect(listUsageKeys(config.locales[language].ios)).toEqual(listUsageKeys(ios.infoPlist));
  });

  it('lets Route find the installed map apps', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['dgis', 'yandexmaps', 'geo']);
  });

  it('holds the iOS Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-maps-key');
  });
});
