/** Values that pass the release checks of app.config.ts, for builds that are only inspected. */
export const releaseEnvironment = {
  EXPO_PUBLIC_API_URL: 'https://api.muras.test',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};
