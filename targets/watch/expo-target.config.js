/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => {
  const bundleIdentifier = `${config.ios.bundleIdentifier}.watchkitapp`;
  return {
    type: 'watch',
    name: 'WristfolioWatch',
    displayName: 'Wristfolio',
    bundleIdentifier,
    deploymentTarget: '10.0',
    icon: '../../assets/icon.png',
    colors: { $accent: '#60A5FA' },
    frameworks: ['SwiftUI', 'WatchKit', 'WatchConnectivity', 'WidgetKit'],
    // `WidgetContract.getAppGroup` derives the same name.
    entitlements: { 'com.apple.security.application-groups': [`group.${bundleIdentifier}`] },
  };
};
