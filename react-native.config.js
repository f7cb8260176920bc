// Autolinking exclusions. lib/device imports each of these libraries only on its other platform.
module.exports = {
  dependencies: {
    // It sends metrics with no opt-out, so iOS uses Vision.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
    // Its Android module does not compile, and an Apple Watch pairs only with an iPhone.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
