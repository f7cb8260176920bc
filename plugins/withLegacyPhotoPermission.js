const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Limits WRITE_EXTERNAL_STORAGE to Android 9, where expo-image-picker needs it to take a photo. */
module.exports = function withLegacyPhotoPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });
};
