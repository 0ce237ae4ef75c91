/** Replaces native modules with their vendors' mocks or with the stand-ins in `test/`. */
import { Platform } from 'react-native';

// Toasts and tabs then reach their final state at once, instead of rendering during later steps.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('react-native-maps', () => jest.requireActual('../reactNativeMaps'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-location', () => jest.requireActual('../expoLocation'));
jest.mock('expo-image-picker', () => jest.requireActual('../expoImagePicker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../expoImageManipulator'));

// Jest resolves a package's `main` entry, where Metro resolves its `react-native` entry.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The test renderer has no native views, so a sheet's scroll view would have no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList renders no row until its container has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 80 }),
  };
});

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('zustand', () => jest.requireActual('./zustand'));
jest.mock('@/components/panorama/renderer/PanoramaCanvas', () =>
  jest.requireActual('../panoramaCanvas'),
);
