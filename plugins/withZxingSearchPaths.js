const { CodeGenerator, withPodfile } = require('expo/config-plugins');

const POST_INSTALL_STEP = `
    installer.pods_project.targets.each do |target|
      next unless target.name == 'zxing-cpp'
      target.build_configurations.each do |configuration|
        configuration.build_settings['USE_HEADERMAP'] = 'NO'
        configuration.build_settings['HEADER_SEARCH_PATHS'] = [
          '"$(PODS_ROOT)/zxing-cpp/core/src"',
          '"$(PODS_ROOT)/zxing-cpp/wrappers/ios/Sources/Wrapper/**"',
          '$(inherited)',
        ]
      end
    end`;

/**
 * zxing-cpp's podspec finds its headers through Xcode's header map, which all pods share and which
 * ignores case. React Native has headers of the same names, such as Error.h and Point.h.
 */
module.exports = function withZxingSearchPaths(config) {
  return withPodfile(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'zxing-search-paths',
      src: modConfig.modResults.contents,
      newSrc: POST_INSTALL_STEP,
      anchor: /post_install do \|installer\|/,
      offset: 1,
      comment: '#',
    }).contents;
    return modConfig;
  });
};
