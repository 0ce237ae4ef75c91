import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import englishPermissions from './assets/permissions/en.json';
import kyrgyzPermissions from './assets/permissions/ky.json';
import russianPermissions from './assets/permissions/ru.json';
import packageManifest from './package.json';

type Environment = Record<string, string | undefined>;

const APPLICATION_ID = 'kg.muras.app';
// The `background` token. Expo compiles only this file, so it cannot import src/theme/tokens.ts.
const BACKGROUND_COLOR = '#0A0A0C';
const MAPS_KEY_NAMES = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];

// `Linking.canOpenURL` sees only the schemes that the manifests declare. Route tries these.
const MAP_APP_SCHEMES = ['dgis', 'yandexmaps', 'geo'];

// Libraries and the project template declare these; the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
].map(name => `android.permission.${name}`);

// iOS shows these on a phone that is set to none of the three languages.
const fallbackTexts = russianPermissions.ios;

const permissionPlugins: [string, object][] = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: fallbackTexts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: fallbackTexts.NSMotionUsageDescription,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: fallbackTexts.NSCameraUsageDescription,
      photosPermission: fallbackTexts.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    'expo-calendar',
    {
      writeOnlyAccess: true,
      calendarPermission: fallbackTexts.NSCalendarsUsageDescription,
      writeOnlyCalendarPermission: fallbackTexts.NSCalendarsWriteOnlyAccessUsageDescription,
      remindersPermission: false,
    },
  ],
  ['expo-sensors', { motionPermission: fallbackTexts.NSMotionUsageDescription }],
  ['expo-secure-store', { faceIDPermission: false }],
];

const withMapAppQueries: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    // The template's own query covers https.
    manifestConfig.modResults.manifest.queries.push({
      intent: MAP_APP_SCHEMES.map(scheme => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      })),
    });
    return manifestConfig;
  });

function checkReleaseSettings(environment: Environment): void {
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  const problems = MAPS_KEY_NAMES.filter(name => !environment[name]?.trim()).map(
    name => `${name} is not set`,
  );
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    problems.unshift(`EXPO_PUBLIC_API_URL must be an https:// address, not "${apiUrl}"`);
  }
  if (problems.length > 0) {
    throw new Error(`Cannot make a release build: ${problems.join('; ')}. See docs/release.md.`);
  }
}

export function createAppConfig(environment: Environment): ExpoConfig {
  // Expo sets NODE_ENV to production whenever it bundles for a release.
  if (environment.NODE_ENV === 'production') checkReleaseSettings(environment);
  const buildNumber = environment.BUILD_NUMBER || '1';

  return {
    name: 'Muras',
    slug: 'muras',
    scheme: 'muras',
    version: packageManifest.version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { ru: russianPermissions, ky: kyrgyzPermissions, en: englishPermissions },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
      },
      // Drafts, a user's lists and 300 MB of downloads do not belong in a cloud backup.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'ru', LSApplicationQueriesSchemes: MAP_APP_SCHEMES },
    },
    plugins: [
      ...permissionPlugins,
      // Without `supportsRTL: false`, a phone set to Arabic or Hebrew mirrors every screen.
      ['expo-localization', { supportsRTL: false, supportedLocales: { ios: ['ru', 'ky', 'en'] } }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
  };
}

export default function getAppConfig(): ExpoConfig {
  return withMapAppQueries(createAppConfig(process.env));
}
