import type { Page } from '@playwright/test';

import { getImageCorners } from '@/lib/foundation/math/quadrilateral';

import { TITLES } from '../scenarios/support/profile';
import type { Simulator } from '../scenarios/support/simulator';
import { test } from '../scenarios/support/test';
import { waitUntilSettled } from '../scenarios/support/waitUntilSettled';
import { openWatch } from '../support/watch';
import { getScreenshotPath } from './outputPaths';

/** Pins the document, and sends the top of its first page as a text clip and as a picture clip. */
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

// The simulated watch is a stand-in with one size and one theme, so it bypasses `inspect`.
test('simulated watch', async ({ app, simulator }) => {
  const watch = await openWatch(app.page);
  await watch.page.bringToFront();
  const captureWatch = async (stateName: string, expectedText: string | RegExp) => {
    await watch.screen.getByText(expectedText).first().waitFor();
    await waitUntilSettled(watch.page);
    await watch.screen.screenshot({ path: getScreenshotPath('watch', stateName) });
  };

  await sendClips(app.page, simulator, TITLES.manual);
  await captureWatch('list', TITLES.manual);
  await watch.showFace();
  await captureWatch('widget', 'LIS');
  await watch.widget.click();
  await captureWatch('code', 'Alex Rivera');
  await watch.goBack();
  await watch.openItem(TITLES.manual);
  await captureWatch('text-clip', 'Clip 1');
  await watch.showNextScreen();
  await captureWatch('picture-clip', 'Clip 2');
  await watch.goBack();
  await watch.openItem(TITLES.lease);
  await captureWatch('page', '1 of 3');
  await watch.screen.getByRole('button', { name: 'Contents' }).click();
  await captureWatch('contents', 'Contents');
  await watch.screen.getByRole('button', { name: 'Text' }).click();
  await captureWatch('text', TITLES.lease);
  await watch.showNextScreen();
  await captureWatch('notes', 'Renew before the end of August.');

  await app.page.evaluate(() => window.preview.runtime.deleteAllData());
  await captureWatch('empty', 'Send items from your phone');
  await watch.showFace();
  await captureWatch('widget-empty', 'Nothing up next');
  await simulator.setWatchControls({ isAppInstalled: false });
  await captureWatch('not-installed', 'Wristfolio is not installed');
  await simulator.setWatchControls({ isPaired: false });
  await captureWatch('not-paired', 'Not paired');
});
