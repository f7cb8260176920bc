import type { Page } from '@playwright/test';
import fs from 'node:fs';

import { selectLanguage } from '@/dev/watch/core/watchStrings';
import { getImageCorners } from '@/lib/foundation/math/quadrilateral';

import { TITLES } from '../scenarios/support/profile';
import type { Simulator } from '../scenarios/support/simulator';
import { test } from '../scenarios/support/test';
import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { openWatch } from '../support/watch';
import { getScreenshotPath } from './outputPaths';

const VARIANTS = [
  { variantName: 'watch', locale: 'en-US', isSmallest: false },
  { variantName: 'watch-40mm-de', locale: 'de-DE', isSmallest: true },
];

const SCRIPT_SAMPLES = [
  {
    stateName: 'japanese',
    title: 'エスプレッソマシン取扱説明書',
    notes: '1. 水タンクを外して、バルブを拭いてください。\n2. カチッと音がするまで押し込みます。',
  },
  {
    stateName: 'arabic',
    title: 'دليل آلة القهوة',
    notes: '1. نظف خزان الماء مرة في الشهر.\n2. اضغط على الزر لمدة 5 ثوان.',
  },
];

/** Draws Chinese and Japanese with Unifont, since the system may have no font for them. */
async function addCjkFont(page: Page) {
  const path = require.resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff2');
  const source = `url(data:font/woff2;base64,${fs.readFileSync(path, 'base64')})`;
  const rules = ['Inter_400Regular', 'Inter_600SemiBold'].map(
    (family) => `@font-face { font-family: ${family}; src: ${source}; unicode-range: U+3000-9FFF }`,
  );
  await page.addStyleTag({ content: rules.join('\n') });
}

/** Opens the simulated watch as one of `VARIANTS`. The phone's language stays the same. */
async function openVariant(phonePage: Page, { variantName, locale, isSmallest }) {
  const watch = await openWatch(phonePage);
  await watch.page.addInitScript(
    (language) => Object.defineProperty(navigator, 'languages', { value: [language] }),
    locale,
  );
  await watch.page.reload();
  await watch.page.bringToFront();
  if (isSmallest) await watch.page.getByRole('switch', { name: '40 mm case' }).click();

  // The simulated watch has one theme and none of the phone's sizes, so this bypasses `inspect`.
  async function captureWatch(stateName: string, expectedText: string) {
    await watch.screen.getByText(expectedText).first().waitFor();
    await waitUntilSettled(watch.page);
    await watch.screen.screenshot({ path: getScreenshotPath(variantName, stateName) });
  }
  return { watch, captureWatch, strings: selectLanguage([locale]).strings };
}

/** Pins the document `title`, and sends the top of its first page as a text clip and as a picture clip. */
async function sendClips(page: Page, simulator: Simulator, title: string) {
  const documentId = await simulator.getDocumentId(title);
  const [{ id: pageId, width, height }] = await simulator.runSql(
    `SELECT id, source_width AS width, source_height AS height FROM pages
     WHERE document_id = ? AND order_index = 0`,
    [documentId],
  );
  const corners = getImageCorners({ width, height: height / 3 });
  const request = {
    pageIds: [],
    codeIds: [],
    clips: ['text', 'picture'].map((kind) => ({ pageId, corners, kind })),
    includeText: false,
    includeNotes: false,
    isPinned: true,
    quality: 'standard',
  };
  await page.evaluate(
    (options) => window.preview.runtime.watchSync.sendItem(options.documentId, options.request),
    { documentId, request },
  );
}

for (const variant of VARIANTS) {
  test(`simulated watch: ${variant.variantName}`, async ({ app, simulator }) => {
    const { watch, captureWatch, strings } = await openVariant(app.page, variant);

    await sendClips(app.page, simulator, TITLES.manual);
    await captureWatch('list', TITLES.manual);
    await watch.showFace();
    await captureWatch('widget', 'LIS');
    await watch.widget.click();
    await captureWatch('code', 'Alex');
    await watch.goBack();
    await watch.openItem(TITLES.manual);
    await captureWatch('text-clip', strings.formatClipName(1));
    await watch.showNextScreen();
    await captureWatch('picture-clip', strings.formatClipName(2));
    await watch.goBack();
    await watch.openItem(TITLES.lease);
    await captureWatch('page', strings.formatPosition(1, 3));
    await watch.screen.getByRole('button', { name: strings.contents }).click();
    await captureWatch('contents', strings.contents);
    await watch.screen.getByRole('button', { name: strings.text }).click();
    await captureWatch('text', TITLES.lease);
    await watch.showNextScreen();
    await captureWatch('notes', 'Renew before the end of August.');
    await watch.goBack();

    await addCjkFont(watch.page);
    let previousTitle = TITLES.lease;
    for (const { stateName, title, notes } of SCRIPT_SAMPLES) {
      await simulator.changeDocument(
        previousTitle,
        `UPDATE documents SET title = '${title}', notes = '${notes}' WHERE id = ?1`,
      );
      await watch.items.filter({ hasText: title }).scrollIntoViewIfNeeded();
      await captureWatch(`${stateName}-list`, title);
      await watch.openItem(title);
      const screenCount = (await watch.listScreens()).length;
      for (let index = 1; index < screenCount; index++) await watch.showNextScreen();
      await captureWatch(`${stateName}-notes`, strings.notes);
      await watch.goBack();
      previousTitle = title;
    }

    await simulator.changeDocument(
      TITLES.manual,
      `DELETE FROM watch_item_clips
       WHERE item_id = (SELECT id FROM watch_items WHERE document_id = ?1)`,
    );
    await watch.openItem(TITLES.manual);
    await captureWatch('empty-item', strings.emptyItemTitle);
    await app.page.evaluate(() => window.preview.runtime.deleteAllData());
    await captureWatch('empty', strings.emptyListTitle);
    await watch.showFace();
    await captureWatch('widget-empty', strings.emptyWidgetTitle);
    await simulator.setWatchControls({ isAppInstalled: false });
    await captureWatch('not-installed', 'Wristfolio is not installed');
    await simulator.setWatchControls({ isPaired: false });
    await captureWatch('not-paired', 'Not paired');
  });
}
