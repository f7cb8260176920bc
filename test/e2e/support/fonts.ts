import fs from 'node:fs';
import type { Page } from '@playwright/test';

/** Recognition depends on the font, so tests draw with these and never with an installed one. */
export const TEST_FONTS = {
  'Noto Sans': require.resolve('@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2'),
  'DejaVu Sans':
    require.resolve('@fontsource/dejavu-sans/files/dejavu-sans-latin-400-normal.woff2'),
  Tinos: require.resolve('@fontsource/tinos/files/tinos-latin-400-normal.woff2'),
  Cousine: require.resolve('@fontsource/cousine/files/cousine-latin-400-normal.woff2'),
};

export type TestFont = keyof typeof TEST_FONTS;

/** Makes `font` available in `page` as the family `TestFont`. */
export async function loadTestFont(page: Page, font: TestFont = 'Noto Sans'): Promise<void> {
  await page.evaluate(
    async (bytes) => {
      document.fonts.add(await new FontFace('TestFont', bytes).load());
    },
    new Uint8Array(fs.readFileSync(TEST_FONTS[font])),
  );
}
