// Usage: node assertBundleSources.mjs EXPORT_DIRECTORY (of `expo export --source-maps`)
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

const TOOLING_PREFIXES = ['/dev/', '/test/', '/bench/'];

// The JavaScript of the native modules that a platform does not link.
const UNLINKED_PREFIXES = {
  ios: ['/node_modules/@react-native-ml-kit/'],
  android: ['/node_modules/react-native-watch-connectivity/', '/modules/text-recognizer/'],
};

const [exportDirectory] = process.argv.slice(2);
const readJson = (filePath) => JSON.parse(fs.readFileSync(path.join(exportDirectory, filePath)));
const { fileMetadata } = readJson('metadata.json');

for (const [platform, unlinkedPrefixes] of Object.entries(UNLINKED_PREFIXES)) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  const platformFile = `/lib/device/platformServices.${platform}.ts`;
  // Also proves that the paths have the form that the prefixes assume.
  assert.ok(sources.includes(platformFile), `The ${platform} bundle lacks ${platformFile}`);

  const forbiddenPrefixes = [...TOOLING_PREFIXES, ...unlinkedPrefixes];
  const forbiddenSources = sources.filter((source) =>
    forbiddenPrefixes.some((prefix) => source.startsWith(prefix)),
  );
  assert.equal(forbiddenSources.length, 0, `The ${platform} bundle contains ${forbiddenSources}`);

  // Each encoder of bwip-js has its name in its error messages, which bytecode keeps too.
  const bundle = fs.readFileSync(path.join(exportDirectory, fileMetadata[platform].bundle));
  assert.ok(bundle.includes('bwipp.azteccode'), `The ${platform} bundle lacks the encoders`);
  assert.ok(!bundle.includes('bwipp.maxicode'), `The ${platform} bundle contains unused encoders`);
  console.log(`${platform}: ${sources.length} source files, none forbidden`);
}
