// Usage: npm run icons -- [name]...
// Adds the named Material Design Icons to the glyph map, and writes a font with that map's glyphs.

import fs from 'node:fs/promises';
import subsetFont from 'subset-font';

const GLYPH_MAP_PATH = 'assets/icons/glyphMap.json';
const FONT_PATH = 'assets/icons/icons.ttf';

function findCodePoint(styleSheet: string, name: string): number {
  const rule = new RegExp(`\\.mdi-${name}::before \\{\\s*content: "\\\\(\\w+)"`).exec(styleSheet);
  if (!rule?.[1]) throw new Error(`@mdi/font has no icon named "${name}"`);
  return Number.parseInt(rule[1], 16);
}

async function writeIconFont(addedNames: string[]): Promise<void> {
  const currentNames = Object.keys(JSON.parse(await fs.readFile(GLYPH_MAP_PATH, 'utf8')));
  const styleSheet = await fs.readFile(
    require.resolve('@mdi/font/css/materialdesignicons.css'),
    'utf8',
  );
  const glyphMap = Object.fromEntries(
    [...currentNames, ...addedNames].sort().map((name) => [name, findCodePoint(styleSheet, name)]),
  );

  const fullFont = await fs.readFile(
    require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
  );
  const characters = String.fromCodePoint(...Object.values(glyphMap));
  await fs.writeFile(FONT_PATH, await subsetFont(fullFont, characters));
  await fs.writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void writeIconFont(process.argv.slice(2));
