const createWatchConfig = require('../watch/expo-target.config');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => {
  const { displayName, bundleIdentifier, deploymentTarget, colors, entitlements } =
    createWatchConfig(config);
  return {
    type: 'watch-widget',
    name: 'WristfolioWatchWidget',
    displayName,
    // An extension's identifier must start with that of the app that embeds it.
    bundleIdentifier: `${bundleIdentifier}.widget`,
    deploymentTarget,
    colors,
    entitlements,
  };
};
