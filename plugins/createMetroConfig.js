const { getDefaultConfig } = require('expo/metro-config');

/**
 * Resolves the subpaths of `@exodus/bytes` by its `exports` alone. Metro first applies the package's
 * `react-native` or `browser` field, and then warns that `exports` lacks the redirected path.
 */
function resolveRequest(context, moduleName, platform) {
  const overrides = moduleName.startsWith('@exodus/bytes/') ? { mainFields: [] } : {};
  return context.resolveRequest({ ...context, ...overrides }, moduleName, platform);
}

/** Returns the Metro configuration that the app and the preview share, for `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.resolveRequest = resolveRequest;
  config.transformer.babelTransformerPath = require.resolve('./treeShakingTransformer');
  return config;
};
