/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'WristfolioWatch',
  displayName: 'Wristfolio',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#60A5FA' },
  frameworks: ['SwiftUI', 'WatchKit', 'WatchConnectivity'],
};
