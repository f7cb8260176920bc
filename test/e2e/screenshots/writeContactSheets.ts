import { chromium, type FullConfig, type Page } from '@playwright/test';
import fs from 'node:fs/promises';
import path from 'node:path';

import { CONTACT_SHEET_DIRECTORY_NAME, OUTPUT_DIRECTORY } from './outputPaths';

const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = 2 * COLUMN_COUNT;
const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px;
    margin: 0; padding: 12px; background: #94a3b8; font: bold 18px/28px sans-serif }
  figure { margin: 0 }
  img { display: block }`;

async function writeSheet(page: Page, screenshotPaths: string[], outputPath: string) {
  let figures = '';
  for (const screenshotPath of screenshotPaths) {
    const source = `data:image/png;base64,${await fs.readFile(screenshotPath, 'base64')}`;
    figures += `<figure>${path.parse(screenshotPath).name}<img src="${source}"></figure>`;
  }
  await page.setContent(`<!doctype html><style>${STYLE}</style>${figures}`);
  await page.locator('body').screenshot({ path: outputPath });
}

/** Tiles the screenshots of each variant, including those that an earlier run left. */
export default async function writeContactSheets(config: FullConfig) {
  const sheetDirectory = path.join(OUTPUT_DIRECTORY, CONTACT_SHEET_DIRECTORY_NAME);
  await fs.rm(sheetDirectory, { recursive: true, force: true });
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();

  for (const variantName of await fs.readdir(OUTPUT_DIRECTORY)) {
    const directory = path.join(OUTPUT_DIRECTORY, variantName);
    const paths = (await fs.readdir(directory)).sort().map((name) => path.join(directory, name));
    for (let sheetNumber = 1; paths.length > 0; sheetNumber++) {
      const sheetName = `${variantName}-${String(sheetNumber).padStart(2, '0')}.png`;
      const sheetPaths = paths.splice(0, SCREENSHOTS_PER_SHEET);
      await writeSheet(page, sheetPaths, path.join(sheetDirectory, sheetName));
    }
  }
  await browser.close();
}
