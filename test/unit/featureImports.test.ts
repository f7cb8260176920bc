import fs from 'node:fs';

const FEATURES_DIRECTORY = 'lib/features';

function listImportedFeatures(featureName: string) {
  const directory = `${FEATURES_DIRECTORY}/${featureName}`;
  const sources = fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => fs.readFileSync(`${directory}/${name}`, 'utf8'));
  const importedNames = sources.join().match(/(?<='@\/lib\/features\/)\w+/g) ?? [];
  return [...new Set(importedNames)].filter((name) => name !== featureName);
}

// ESLint finds cycles between files. Two features can depend on each other without one.
it('has no cycle between features', () => {
  const importsByFeature = new Map(
    fs.readdirSync(FEATURES_DIRECTORY).map((name) => [name, listImportedFeatures(name)]),
  );

  // A feature that imports no remaining feature is on no cycle.
  for (let passCount = importsByFeature.size; passCount > 0; passCount--) {
    for (const [name, importedNames] of importsByFeature) {
      if (!importedNames.some((importedName) => importsByFeature.has(importedName)))
        importsByFeature.delete(name);
    }
  }

  expect(Object.fromEntries(importsByFeature)).toEqual({});
});
