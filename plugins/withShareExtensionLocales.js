const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

function formatStringsFile(strings) {
  const lines = Object.entries(strings).map(([key, text]) => `${key} = ${JSON.stringify(text)};`);
  return lines.join('\n');
}

/**
 * Adds an InfoPlist.strings file to `targetName` for each entry of `stringsByLanguage`, as Expo's
 * `locales` does for the app target. Mods run in reverse order, so list this plugin before the one
 * that creates the target.
 */
module.exports = function withShareExtensionLocales(config, { targetName, stringsByLanguage }) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    for (const [language, strings] of Object.entries(stringsByLanguage)) {
      const groupName = `${targetName}/${language}.lproj`;
      const directory = path.join(modConfig.modRequest.platformProjectRoot, groupName);
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, 'InfoPlist.strings'), formatStringsFile(strings));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/InfoPlist.strings`,
        groupName,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return modConfig;
  });
};
