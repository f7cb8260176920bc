import fs from 'node:fs/promises';

import { categoryStrings, commonStrings, shellStrings, watchStrings } from '@/lib/i18n/strings';

import type { App } from '../support/app';
import { LONG_CATEGORY_NAME, SEEDED_PROFILE_DIRECTORY, TITLES } from './support/profile';
import type { Simulator } from './support/simulator';
import { expect, test as scenarioTest } from './support/test';

const DAY_MS = 86_400_000;
const AGES_IN_DAYS = {
  receipt: 1,
  lease: 6,
  manual: 13,
  eventTicket: 20,
  wifiCard: 45,
  longDocument: 400,
  rightToLeft: 401,
  codes: 402,
};

const CODES = [
  { format: 'qr', value: 'https://example.com/warranty/register?model=WMX-4400&serial=0093' },
  { format: 'qr', value: 'tel:+15550100' },
  { format: 'ean13', value: '9781234567897', addOn: '51299' },
  { format: 'aztec', value: '#UT01\u0000\u0001\u0002\u0003\u0004\u0005\u0006\u0007' },
  // Too dense for the watch.
  { format: 'qr', value: 'Terms and conditions apply. '.repeat(90) },
  // Its check digit is wrong, so it cannot be redrawn.
  { format: 'ean8', value: '96385070' },
];

const test = scenarioTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  profileDirectory: async ({}, runTest) => {
    await fs.rm(SEEDED_PROFILE_DIRECTORY, { recursive: true, force: true });
    await runTest(SEEDED_PROFILE_DIRECTORY);
  },
});

/** Repeats the 4 pages of the document named `title` up to 200. Importing and recognizing as many would take minutes. */
async function repeatPages(simulator: Simulator, title: string) {
  await simulator.changeDocument(
    title,
    `WITH RECURSIVE copies (number) AS (SELECT 1 UNION SELECT number + 1 FROM copies WHERE number < 49)
     INSERT INTO pages (id, document_id, order_index, source_path, source_width, source_height,
       rotation, code_scan_status, ocr_status, ocr_text)
     SELECT id || '-' || number, document_id, order_index + 4 * number, source_path, source_width,
       source_height, 0, 'done', 'done', ocr_text
     FROM pages, copies WHERE document_id = ?1`,
  );
  await simulator.changeDocument(title, 'UPDATE documents SET page_count = 200 WHERE id = ?1');
}

async function insertCodes(simulator: Simulator, title: string) {
  const documentId = await simulator.getDocumentId(title);
  for (const [index, { format, value, addOn = '' }] of CODES.entries()) {
    await simulator.runSql(
      `INSERT INTO codes (id, document_id, page_id, format, value_json, payload_base64, is_url, bounds_json)
       SELECT ?, document_id, id, ?, ?, ?, ?, ? FROM pages WHERE document_id = ?`,
      [
        `code-${index}`,
        format,
        JSON.stringify(value),
        Buffer.from(value + addOn).toString('base64'),
        Number(value.startsWith('https:')),
        JSON.stringify({ x: 0.1, y: 0.05 + index * 0.01, width: 0.8, height: 0.3 }),
        documentId,
      ],
    );
  }
}

async function sendToWatch(app: App, title: string, { includesNotes = false } = {}) {
  await app.getDocumentCard(title).click();
  await app.tap(commonStrings.syncToWatch);
  if (includesNotes) await app.tap(commonStrings.notes, 'checkbox');
  await app.tap(watchStrings.send);
  await app.tap(commonStrings.back);
  await expect(app.getDocumentCard(title)).toContainText(watchStrings.badge.sent);
}

test('seed the library', async ({ app, inputFiles, page, simulator }) => {
  test.slow();
  await page.evaluate(() => window.preview.loadSamples());
  await app.launch('/categories');
  await app.tap(categoryStrings.add);
  await app.getByRole('textbox', categoryStrings.name).fill(LONG_CATEGORY_NAME);
  await page.keyboard.press('Enter');
  await app.openFromDrawer(shellStrings.library);

  await app.importFiles([await inputFiles.createPdf(['Safety', 'Setup', 'Service', 'Faults'])]);
  await app.saveDraft(TITLES.longDocument, LONG_CATEGORY_NAME);
  await app.tap(commonStrings.back);
  for (const title of [TITLES.rightToLeft, TITLES.codes]) {
    await app.createDocument(title, [await inputFiles.createPdf(1)]);
    await app.tap(commonStrings.back);
  }
  await app.waitForRecognition();
  await repeatPages(simulator, TITLES.longDocument);
  await insertCodes(simulator, TITLES.codes);
  for (const [key, ageInDays] of Object.entries(AGES_IN_DAYS)) {
    await simulator.changeDocument(
      TITLES[key],
      `UPDATE documents SET created_at = created_at - ${ageInDays * DAY_MS} WHERE id = ?1`,
    );
  }

  await sendToWatch(app, TITLES.lease, { includesNotes: true });
  await sendToWatch(app, TITLES.boardingPass);
});
