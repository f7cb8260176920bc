const expoTransformer = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');
const path = require('node:path');

const { dependencies } = require('../package.json');

const ENCODERS_PATH = path.join(__dirname, '../lib/features/codes/encoders.ts');

/** Returns the source of `ENCODERS_PATH`, bundled with only the third of bwip-js that it uses. */
function bundleEncoders() {
  const options = { entryPoints: [ENCODERS_PATH], bundle: true, format: 'esm', write: false };
  return buildSync(options).outputFiles[0].text;
}

// https://docs.expo.dev/versions/latest/config/metro/#extending-the-babel-transformer
module.exports = {
  bundleEncoders,
  transform(input) {
    const isEncoders = path.resolve(input.options.projectRoot, input.filename) === ENCODERS_PATH;
    return expoTransformer.transform(isEncoders ? { ...input, src: bundleEncoders() } : input);
  },
  // Metro hashes only the source of a file, which an upgrade of bwip-js does not change.
  getCacheKey: (options) => expoTransformer.getCacheKey(options) + dependencies['bwip-js'],
};
