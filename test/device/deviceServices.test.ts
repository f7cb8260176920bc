import { NativeModules, Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';

const mockExpoModules = {
  CodeDetector: {},
  CornerDetector: {},
  FileAccess: {},
  ImageFilter: {},
  PdfRenderer: {},
  ...(IS_IOS && { ShareSheet: {}, TextRecognizer: {} }),
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name) => mockExpoModules[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fakeExpoFileSystem'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Loads the adapters and their libraries over only the native modules that this platform links. */
function createLinkedServices() {
  NativeModules.DocumentScanner = {};
  if (IS_IOS) {
    NativeModules.WatchConnectivity = {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      getQueuedUserInfo: async () => ({}),
      getIsPaired: async () => true,
      getIsWatchAppInstalled: async () => true,
      getReachability: async () => false,
    };
  } else {
    for (const name of [
      'RNCDatePicker',
      'RNCTimePicker',
      'RNCMaterialDatePicker',
      'RNCMaterialTimePicker',
    ])
      NativeModules[name] = {};
  }
  return jest.requireActual('@/lib/device/deviceServices').createDeviceServices();
}

it('starts with the watch link of its platform', async () => {
  const { watchLink } = createLinkedServices();

  const { isPaired } = await watchLink.getState();

  expect(isPaired).toBe(IS_IOS);
});
