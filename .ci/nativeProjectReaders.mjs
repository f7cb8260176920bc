// Reads the output of `expo prebuild` in the working directory.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import configPlugins from 'expo/config-plugins.js';

export const readText = (filePath) => fs.readFileSync(filePath, 'utf8');

function runAutolinking(command, platform) {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandArguments));
}

/** Returns the name of each module that is autolinked on `platform` and, on Android, its source directory. */
export function listLinkedModules(platform) {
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

/** Merges the manifests of the app and its npm packages. Those inside Maven archives are not seen. */
export function listReleasePermissions() {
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

/** Returns the build settings, embedded products, resources and sources of `targetName`. */
export function readXcodeTarget(targetName, buildConfiguration = 'Release') {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj('.');
  const { objects } = project.hash.project;
  const [targetId, target] = configPlugins.IOSConfig.Target.findNativeTargetByName(
    project,
    targetName,
  );
  const configuration = configPlugins.IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(
    project,
    { configurationListId: target.buildConfigurationList, buildConfiguration },
  )[1];
  const getSetting = (name) => String(configuration.buildSettings[name]).replaceAll('"', '');
  return {
    getSetting,
    embeddedProducts: target.buildPhases
      .flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
      .map(({ comment }) => comment.split(' in ')[0]),
    resourcePaths: target.buildPhases
      .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
      .map(({ value }) =>
        objects.PBXFileReference[objects.PBXBuildFile[value].fileRef]?.path.replaceAll('"', ''),
      ),
    sourceDirectories: (target.fileSystemSynchronizedGroups ?? []).map(({ comment }) => comment),
    excludedFiles: (target.fileSystemSynchronizedGroups ?? []).flatMap(({ value, comment }) =>
      objects.PBXFileSystemSynchronizedRootGroup[value].exceptions
        .map((exception) => objects.PBXFileSystemSynchronizedBuildFileExceptionSet[exception.value])
        .filter((exceptionSet) => exceptionSet.target === targetId)
        .flatMap(({ membershipExceptions }) => membershipExceptions)
        .map((filePath) => `targets/${comment}/${filePath.replaceAll('"', '')}`),
    ),
  };
}

export function readInfoPlist(buildConfiguration) {
  const target = readXcodeTarget('Wristfolio', buildConfiguration);
  return readText(`ios/${target.getSetting('INFOPLIST_FILE')}`);
}

export function listAppGroups(targetName) {
  const entitlementsPath = readXcodeTarget(targetName).getSetting('CODE_SIGN_ENTITLEMENTS');
  return readText(`ios/${entitlementsPath}`).match(/group\.[^<]+/g);
}
