// Checks the output of `expo prebuild` in the working directory. Run it through check-prebuild.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

const LOCAL_MODULES = fs.readdirSync('modules');
const ML_KIT = '@react-native-ml-kit/text-recognition';
const WATCH_CONNECTIVITY = 'react-native-watch-connectivity';
const PLATFORM_DEPENDENT_MODULES = [...LOCAL_MODULES, ML_KIT, WATCH_CONNECTIVITY];

const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

function runAutolinking(command, platform) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments));
}

/** Returns the name of each autolinked module and, on Android, its source directory. */
function listLinkedModules(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      sourceDirectory: projects?.[0]?.sourceDir,
    })),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDirectory: platforms.android?.sourceDir,
    })),
  ];
}

function listPlatformDependentModules(platform) {
  const linkedNames = listLinkedModules(platform).map(({ name }) => name);
  return PLATFORM_DEPENDENT_MODULES.filter((name) => linkedNames.includes(name)).sort();
}

/** Merges the manifests of the app and its npm packages. Those inside Maven archives are not seen. */
function listReleasePermissions() {
  const manifestPaths = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/release/AndroidManifest.xml',
    ...listLinkedModules('android').map(
      ({ sourceDirectory }) => `${sourceDirectory}/src/main/AndroidManifest.xml`,
    ),
  ];
  const elements = manifestPaths
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => readText(manifestPath).match(/<uses-permission[^>]+>/g) ?? []);
  const getName = (element) => element.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

/** Returns the build settings, embedded products and source directories of an Xcode target. */
function readXcodeTarget(targetName) {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj('.');
  const { objects } = project.hash.project;
  const [, target] = configPlugins.IOSConfig.Target.findNativeTargetByName(project, targetName);
  const configuration = configPlugins.IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
    project,
    { configurationListId: target.buildConfigurationList, buildConfiguration: 'Release' },
  )[1];
  const getSetting = (name) => String(configuration.buildSettings[name]).replaceAll('"', '');
  return {
    getSetting,
    embeddedProducts: target.buildPhases
      .flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
      .map(({ comment }) => comment.split(' in ')[0]),
    sourceDirectories: (target.fileSystemSynchronizedGroups ?? []).map(({ comment }) => comment),
  };
}

it('requests only the expected Android permissions in a release', () => {
  assert.deepEqual(listReleasePermissions(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('turns off Android backup', () => {
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
});

it('does not register with Firebase Cloud Messaging', () => {
  assert.match(
    readText('android/app/src/main/AndroidManifest.xml'),
    /"firebase_messaging_auto_init_enabled" android:value="false"/,
  );
});

it('blocks the Android permission to receive push messages', () => {
  assert.match(
    readText('android/app/src/main/AndroidManifest.xml'),
    /c2dm\.permission\.RECEIVE" tools:node="remove"/,
  );
});

it('has no iOS push entitlement', () => {
  assert.doesNotMatch(readText('ios/Wristfolio/Wristfolio.entitlements'), /aps-environment/);
});

it('has no iOS background mode for remote notifications', () => {
  assert.doesNotMatch(readText('ios/Wristfolio/Info.plist'), /remote-notification/);
});

it('declares only the expected iOS usage descriptions', () => {
  const keys = readText('ios/Wristfolio/Info.plist').match(/NS\w+UsageDescription/g);

  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    // From expo-dev-client, whose build phase removes it from a release.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('links every local module and the watch library on iOS, without ML Kit', () => {
  assert.deepEqual(
    listPlatformDependentModules('ios'),
    [...LOCAL_MODULES, WATCH_CONNECTIVITY].sort(),
  );
});

it('links the Kotlin modules and ML Kit on Android, without the watch library', () => {
  assert.deepEqual(listPlatformDependentModules('android'), [
    ML_KIT,
    'code-detector',
    'corner-detector',
    'file-access',
    'image-filter',
    'pdf-renderer',
  ]);
});

it('builds zxing-cpp without the header map that all pods share', () => {
  assert.match(
    readText('ios/Podfile'),
    /post_install do[^]*'zxing-cpp'[^]*'USE_HEADERMAP'\] = 'NO'/,
  );
});

it('adopts the iOS scene life cycle', () => {
  assert.match(readText('ios/Wristfolio/Info.plist'), /UIApplicationSceneManifest/);
});

it('embeds the watch app in the iOS app', () => {
  assert.ok(readXcodeTarget('Wristfolio').embeddedProducts.includes('WristfolioWatch.app'));
});

it('embeds the widget in the watch app', () => {
  assert.deepEqual(readXcodeTarget('WristfolioWatch').embeddedProducts, [
    'WristfolioWatchWidget.appex',
  ]);
});

it("derives the widget's bundle identifier from the iOS app's", () => {
  const [appId, widgetId] = ['Wristfolio', 'WristfolioWatchWidget'].map((name) =>
    readXcodeTarget(name).getSetting('PRODUCT_BUNDLE_IDENTIFIER'),
  );

  assert.equal(widgetId, `${appId}.watchkitapp.widget`);
});

for (const targetName of ['WristfolioWatch', 'WristfolioWatchWidget']) {
  it(`gives ${targetName} only the app group that is named after the watch app`, () => {
    const watchAppId = readXcodeTarget('WristfolioWatch').getSetting('PRODUCT_BUNDLE_IDENTIFIER');
    const entitlementsPath = readXcodeTarget(targetName).getSetting('CODE_SIGN_ENTITLEMENTS');

    const groups = readText(`ios/${entitlementsPath}`).match(/group\.[^<]+/g);

    assert.deepEqual(groups, [`group.${watchAppId}`]);
  });

  it(`compiles the shared Swift files into ${targetName}`, () => {
    assert.ok(readXcodeTarget(targetName).sourceDirectories.includes('_shared'));
  });
}

it('generates the share extension from the patched template', () => {
  assert.match(readText('ios/AddtoWristfolio/ShareViewController.swift'), /func shareFiles\(/);
});

it('is offered for a shared Wallet pass on both platforms', () => {
  assert.match(
    readText('ios/AddtoWristfolio/ShareExtension-Info.plist'),
    /com\.apple\.pkpass-data/,
  );
  assert.match(
    readText('android/app/src/main/AndroidManifest.xml'),
    /android:mimeType="application\/vnd\.apple\.pkpass"/,
  );
});
