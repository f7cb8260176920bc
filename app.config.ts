import type { ExpoConfig } from 'expo/config';

import importedMimeTypes from './lib/device/importedMimeTypes.json';
import infoPlistStrings from './lib/i18n/infoPlistStrings.json';
import type { Language } from './lib/i18n/locale';
import { version } from './package.json';

// The identifiers of the other iOS targets and of the app groups are derived from this one.
const appId = process.env.APP_ID || 'app.wristfolio';
// Android allows no hyphen in it, and iOS no underscore.
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(appId)) {
  throw new Error(`APP_ID must be dot-separated words of letters and digits, got ${appId}`);
}

const buildNumber = process.env.APP_BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`APP_BUILD_NUMBER must be a positive integer, got ${buildNumber}`);
}

const diagnosticsUrl = process.env.EXPO_PUBLIC_DIAGNOSTICS_URL;
if (diagnosticsUrl && !diagnosticsUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_DIAGNOSTICS_URL must start with https://, got ${diagnosticsUrl}`);
}

const { app: permissionTexts, shareExtension: shareExtensionTexts } = infoPlistStrings.en;
const translations = Object.entries(
  infoPlistStrings satisfies Record<Language, typeof infoPlistStrings.en>,
);

// The dictionary form of an activation rule cannot single out PDFs and passes from other files.
const SHARE_ACTIVATION_RULE = `SUBQUERY(extensionItems, $item,
  SUBQUERY($item.attachments, $attachment,
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" ||
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image" ||
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.apple.pkpass" ||
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.apple.pkpass-data" ||
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.apple.pkpasses-data"
  ).@count > 0
).@count > 0`;

// The reasons are Apple's codes for the uses that the app and its statically linked pods make.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'], // The app's own settings; the app group's share list.
  FileTimestamp: ['C617.1', '3B52.1'], // Files in the app's containers; files that the user picked.
  DiskSpace: ['E174.1'], // Checking for space before a write.
  SystemBootTime: ['35F9.1'], // Timers.
};

const collectedDataTypes = diagnosticsUrl
  ? ['DeviceID', 'ProductInteraction', 'OtherDiagnosticData']
  : [];

const config: ExpoConfig = {
  name: 'Wristfolio',
  slug: 'wristfolio',
  scheme: 'wristfolio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(translations.map(([language, { app }]) => [language, { ios: app }])),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: collectedDataTypes.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers for it at launch on Android 14.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F172A' },
      },
    ],
    [
      'expo-build-properties',
      {
        // ImageDecoder, which reads HEIC and applies EXIF orientation, needs Android 9.
        android: { minSdkVersion: 28 },
        ios: {
          // An app that is built with Xcode 27 does not launch without the scene life cycle.
          enableSceneSupport: true,
          extraPods: [
            {
              name: 'zxing-cpp',
              git: 'https://github.com/zxing-cpp/zxing-cpp.git',
              tag: 'v3.2.3',
              modular_headers: true,
            },
          ],
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: translations.map(([language]) => language) }],
    [
      './plugins/withShareExtensionLocales',
      {
        targetName: 'AddtoWristfolio',
        stringsByLanguage: Object.fromEntries(
          translations.map(([language, { shareExtension }]) => [language, shareExtension]),
        ),
      },
    ],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: shareExtensionTexts.CFBundleDisplayName,
        iosActivationRules: SHARE_ACTIVATION_RULE,
        androidIntentFilters: importedMimeTypes,
        androidMultiIntentFilters: importedMimeTypes,
      },
    ],
    './plugins/withLocalNotifications',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1D4ED8' }],
    '@bacons/apple-targets',
    './plugins/withDebugInfoPlist',
    './plugins/withLeftToRightLayout',
    './plugins/withLegacyPhotoPermission',
    './plugins/withZxingSearchPaths',
    ...(diagnosticsUrl ? [] : ['./plugins/withOfflineRelease']),
  ],
};

export default config;
