// Checks the output of `expo prebuild` in the working directory. Run it through check-prebuild.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { it } from 'node:test';

import {
  listAppGroups,
  listLinkedModules,
  listReleasePermissions,
  readInfoPlist,
  readText,
  readXcodeTarget,
} from './nativeProjectReaders.mjs';

const APP_ID = process.env.APP_ID;
const APP_BUILD_NUMBER = process.env.APP_BUILD_NUMBER;
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const BUNDLE_SUFFIXES_BY_TARGET = {
  Wristfolio: '',
  AddtoWristfolio: '.share-extension',
  WristfolioWatch: '.watchkitapp',
  WristfolioWatchWidget: '.watchkitapp.widget',
};
const LANGUAGES = ['en', 'de', 'es', 'fr'];
const LOCAL_MODULES = fs.readdirSync('modules');
const ML_KIT = '@react-native-ml-kit/text-recognition';
const WATCH_CONNECTIVITY = 'react-native-watch-connectivity';
const PLATFORM_DEPENDENT_MODULES = [...LOCAL_MODULES, ML_KIT, WATCH_CONNECTIVITY];

function listPlatformDependentModules(platform) {
  const linkedNames = listLinkedModules(platform).map(({ name }) => name);
  return PLATFORM_DEPENDENT_MODULES.filter((name) => linkedNames.includes(name)).sort();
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

it('declares only the expected iOS usage descriptions in a release', () => {
  const keys = readInfoPlist('Release').match(/NS\w+UsageDescription/g);

  assert.deepEqual(keys.sort(), [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('declares the languages to iOS', () => {
  const [, array] = readInfoPlist('Release').match(/CFBundleLocalizations<\/key>([^]*?)<\/array>/);

  assert.deepEqual(array.match(/(?<=<string>)\w+/g), LANGUAGES);
});

it("lists the languages in Android's locale configuration", () => {
  const localeConfig = readText('android/app/src/main/res/xml/locales_config.xml');

  assert.deepEqual(localeConfig.match(/(?<=android:name=")\w+/g), LANGUAGES);
});

it('references the locale configuration in the Android manifest', () => {
  assert.match(
    readText('android/app/src/main/AndroidManifest.xml'),
    /android:localeConfig="@xml\/locales_config"/,
  );
});

for (const language of LANGUAGES) {
  it(`has every iOS usage description in "${language}"`, () => {
    const strings = readText(`ios/Wristfolio/Supporting/${language}.lproj/InfoPlist.strings`);

    assert.deepEqual(
      strings.match(/^\w+(?= = "[^"]+";$)/gm).sort(),
      readInfoPlist('Release')
        .match(/NS\w+UsageDescription/g)
        .sort(),
    );
  });

  it(`names the share extension in "${language}"`, () => {
    const strings = readText(`ios/AddtoWristfolio/${language}.lproj/InfoPlist.strings`);

    assert.match(strings, /^CFBundleDisplayName = ".*Wristfolio.*";$/);
  });
}

for (const targetName of ['Wristfolio', 'AddtoWristfolio']) {
  it(`bundles InfoPlist.strings of each language with ${targetName}`, () => {
    const { resourcePaths } = readXcodeTarget(targetName);

    assert.deepEqual(
      resourcePaths.filter((resourcePath) => resourcePath?.endsWith('InfoPlist.strings')),
      LANGUAGES.map((language) => `${language}.lproj/InfoPlist.strings`),
    );
  });
}

it('declares no Bonjour service in an iOS release', () => {
  assert.doesNotMatch(readInfoPlist('Release'), /NSBonjourServices|_expo\._tcp/);
});

it('lets an iOS debug build find Metro on the local network', () => {
  assert.match(readInfoPlist('Debug'), /_expo\._tcp[^]*NSLocalNetworkUsageDescription/);
});

it("declares the share extension's use of the app group's defaults", () => {
  const reasons = readText('ios/AddtoWristfolio/PrivacyInfo.xcprivacy').match(/\w{4}\.\d(?=<)/g);

  assert.deepEqual(reasons, ['1C8F.1']);
});

it('keeps the Android layout left to right', () => {
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /android:supportsRtl="false"/);
});

// With it, ActivityResultRegistry would answer the next scan with the result of an interrupted one.
it("restores no saved state in Android's main activity", () => {
  const directory = `android/app/src/main/java/${APP_ID.replaceAll('.', '/')}`;

  assert.match(readText(`${directory}/MainActivity.kt`), /super\.onCreate\(null\)/);
});

it('gives the Android app APP_ID and APP_BUILD_NUMBER', () => {
  const gradleFile = readText('android/app/build.gradle');

  assert.ok(gradleFile.includes(`applicationId '${APP_ID}'`));
  assert.ok(gradleFile.includes(`versionCode ${APP_BUILD_NUMBER}`));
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

for (const [targetName, suffix] of Object.entries(BUNDLE_SUFFIXES_BY_TARGET)) {
  it(`derives the bundle identifier of ${targetName} from APP_ID`, () => {
    const { getSetting } = readXcodeTarget(targetName);

    assert.equal(getSetting('PRODUCT_BUNDLE_IDENTIFIER'), APP_ID + suffix);
  });

  it(`signs ${targetName} with APPLE_TEAM_ID`, () => {
    assert.equal(readXcodeTarget(targetName).getSetting('DEVELOPMENT_TEAM'), APPLE_TEAM_ID);
  });
}

it('gives the iOS app APP_BUILD_NUMBER', () => {
  const [, buildNumber] = readInfoPlist('Release').match(/CFBundleVersion<\/key>\s*<string>(.*)</);

  assert.equal(buildNumber, APP_BUILD_NUMBER);
});

for (const targetName of ['AddtoWristfolio', 'WristfolioWatch', 'WristfolioWatchWidget']) {
  it(`gives ${targetName} APP_BUILD_NUMBER`, () => {
    const { getSetting } = readXcodeTarget(targetName);

    assert.equal(getSetting('CURRENT_PROJECT_VERSION'), APP_BUILD_NUMBER);
  });
}

it("names the iOS app as the watch app's companion", () => {
  const { getSetting } = readXcodeTarget('WristfolioWatch');

  assert.equal(getSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), APP_ID);
});

for (const targetName of ['Wristfolio', 'AddtoWristfolio']) {
  it(`gives ${targetName} only the app group that is named after APP_ID`, () => {
    assert.deepEqual(listAppGroups(targetName), [`group.${APP_ID}`]);
  });
}

for (const targetName of ['WristfolioWatch', 'WristfolioWatchWidget']) {
  it(`gives ${targetName} only the app group that is named after the watch app`, () => {
    assert.deepEqual(listAppGroups(targetName), [`group.${APP_ID}.watchkitapp`]);
  });

  it(`compiles the shared Swift files into ${targetName}`, () => {
    assert.ok(readXcodeTarget(targetName).sourceDirectories.includes('_shared'));
  });

  // The plugin lists each shared file as an exception, which only its wrong path keeps from applying.
  it(`excludes no Swift file from ${targetName}`, () => {
    const excludedFiles = readXcodeTarget(targetName).excludedFiles.filter(fs.existsSync);

    assert.deepEqual(
      excludedFiles.map((filePath) => filePath.split('/').at(-1)),
      ['Info.plist', 'expo-target.config.js'],
    );
  });
}

it('generates the share extension from the patched template', () => {
  assert.match(readText('ios/AddtoWristfolio/ShareViewController.swift'), /func shareFiles\(/);
});

it('copies a shared Wallet pass in the share extension', () => {
  assert.match(
    readText('ios/AddtoWristfolio/ShareViewController.swift'),
    /com\.apple\.pkpasses-data/,
  );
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
