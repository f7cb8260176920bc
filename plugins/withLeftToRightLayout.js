const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android mirrors the layout if the phone's language is right to left, although none of the app's
 * is. That would also mirror a page's overlays, such as the crop frame and a search highlight.
 * iOS follows the app's own language.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
    attributes['android:supportsRtl'] = 'false';
    // Without this, the manifest merger fails on a library that declares `true`.
    attributes['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });
};
