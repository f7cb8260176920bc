const fs = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withFinalizedMod, withXcodeProject } = require('expo/config-plugins');

const DEBUG_FILE_NAME = 'Info-Debug.plist';
const LOCAL_NETWORK_ENTRY_PATTERN =
  /\s*<key>(NSBonjourServices|NSLocalNetworkUsageDescription)<\/key>\s*<(array|string)>[^]*?<\/\2>/g;

function withDebugBuildSetting(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectName } = modConfig.modRequest;
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { targetName: projectName, buildConfiguration: 'Debug' },
    );
    buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_FILE_NAME}"`;
    return modConfig;
  });
}

/**
 * Moves expo-dev-client's local network keys from Info.plist to a copy that only Debug builds use.
 * The package's own build phase can run before Xcode has written the file that it should edit.
 */
module.exports = function withDebugInfoPlist(config) {
  return withFinalizedMod(withDebugBuildSetting(config), [
    'ios',
    async (modConfig) => {
      const directory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const releasePath = path.join(directory, 'Info.plist');
      const contents = await fs.readFile(releasePath, 'utf8');
      await fs.writeFile(path.join(directory, DEBUG_FILE_NAME), contents);
      await fs.writeFile(releasePath, contents.replace(LOCAL_NETWORK_ENTRY_PATTERN, ''));
      return modConfig;
    },
  ]);
};
