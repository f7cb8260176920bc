import {
  clipStrings,
  commonStrings,
  detailStrings,
  libraryStrings,
  settingsStrings,
  watchStrings,
} from '@/lib/i18n/strings';

import { dragBy } from '../support/gestures';
import { createCountPattern, createPrefixPattern } from './support/labels';
import { TITLES } from './support/profile';
import { test } from './support/test';

test('sending', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.eventTicket).click();
  await app.tap(commonStrings.syncToWatch);
  await inspect('sync', watchStrings.previewTitle);
  await simulator.setWatchControls({ isAppInstalled: false });
  await inspect('sync-app-not-installed', watchStrings.linkTitles.appNotInstalled);
  await simulator.setWatchControls({ isPaired: false });
  await inspect('sync-no-watch', watchStrings.linkTitles.notPaired);
  await simulator.holdToasts();
  await app.tap(watchStrings.send);
  await inspect('sync-saved-toast', watchStrings.savedForLater);
});

test('sending a pass', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.boardingPass)}/sync`);
  await inspect('sync-pass', createCountPattern(watchStrings.formatCodesHeader(1, 3)));
  await app.tap(watchStrings.pin, 'switch');
  await app.getByRole('radio', settingsStrings.qualityNames.compact).scrollIntoViewIfNeeded();
  await inspect('sync-pin-and-quality', watchStrings.imageQuality);
  await app.tap(watchStrings.send);
  await app.openFromDrawer(commonStrings.watchItems);
  await inspect('watch-items-pinned', watchStrings.pinned);
});

test('clips', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.manual)}/sync`);
  await app.tap(clipStrings.addClip);
  await app.tap(detailStrings.nextPage);
  await inspect('clip-empty', clipStrings.notes.noArea);
  await app.tap(clipStrings.selectWithButtons, 'switch');
  for (let count = 0; count < 3; count++) await app.tap(clipStrings.nextParagraph);
  await app.tap(clipStrings.zoomIn);
  await inspect('clip-buttons-zoomed', clipStrings.edgeNames.top);
  await app.tap(clipStrings.zoomIn);
  await app.tap(clipStrings.zoomOut);
  await app.tap(clipStrings.selectWithButtons, 'switch');
  await inspect('clip-text', clipStrings.notes.ready);
  await app.tap(clipStrings.add);

  await app.tap(clipStrings.addClip);
  await app.tap(detailStrings.previousPage);
  await dragBy(app.getByTestId('clip-canvas'), -70, -70);
  await inspect('clip-picture', clipStrings.notes.noText);
  await app.tap(clipStrings.add);
  await inspect('sync-clips', clipStrings.formatHeader(2));
});

test('sending several documents', async ({ app, inspect, simulator }) => {
  await simulator.setWatchControls({ isPaired: false });
  await app.tap(libraryStrings.selectDocuments);
  for (const title of [TITLES.receipt, TITLES.lease, TITLES.manual]) {
    await app.getDocumentCard(title).click();
  }
  await inspect('library-select-watch', libraryStrings.formatSelectedCount(3));
  await app.tap(watchStrings.toolbarAction);
  await inspect('library-send-result-sheet', watchStrings.formatAddedCount(1, 3));
});

test('200 pages', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}/sync`);
  await inspect('sync-200-pages', createCountPattern(watchStrings.formatPagesHeader(0, 200)));
  await app.tap(watchStrings.rangeTitle);
  await app.getByRole('textbox', watchStrings.rangeLast).fill('300');
  await app.tap(watchStrings.rangeSelect);
  await inspect('sync-range-sheet', watchStrings.formatPageOutOfRange(200));
  await app.getByRole('textbox', watchStrings.rangeLast).fill('60');
  await app.tap(watchStrings.rangeSelect);
  await inspect('sync-over-budget', watchStrings.syncErrors.tooLarge);
  await app.getByRole('button', commonStrings.selectAll).click();
  await app.getByRole('button', commonStrings.selectNone).click();
  await app.tap(commonStrings.formatPageNumber(1), 'checkbox');
  await simulator.setRecognitionStatus(TITLES.longDocument, 'pending', 80);
  await app.getByText(commonStrings.findingCodes).waitFor();
  await inspect('sync-finding-codes', watchStrings.sendWithoutWaiting);
});

test('long text', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}/sync`);
  await app.tap(commonStrings.selectAll);
  const notice = createCountPattern(watchStrings.formatTextCut(20, 30));
  await app.getByText(notice).scrollIntoViewIfNeeded();
  await inspect('sync-text-cut', notice);
});

test('problem codes', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.codes)}/sync`);
  await simulator.setRecognitionStatus(TITLES.codes, 'failed');
  await app.getByText(watchStrings.codeScanFailed).scrollIntoViewIfNeeded();
  await inspect('sync-code-scan-failed', watchStrings.codeScanFailed);
  await app.tap(createCountPattern(watchStrings.formatMoreCodes(2)));
  await app.getByText(watchStrings.formatCodeNotRedrawable('EAN-8')).scrollIntoViewIfNeeded();
  await inspect('sync-problem-codes', watchStrings.codeTooDense);
});

test('watch items', async ({ app, inspect, page, simulator }) => {
  const sendFirstPage = async (title: string) => {
    const documentId = await simulator.getDocumentId(title);
    const [{ id }] = await simulator.runSql('SELECT id FROM pages WHERE document_id = ?', [
      documentId,
    ]);
    const selection = { pageIds: [id], codeIds: [], includeText: true, includeNotes: false };
    await page.evaluate(
      (item) => window.preview.runtime.watchSync.sendItem(item.documentId, item),
      { documentId, ...selection, quality: 'standard' },
    );
  };
  await simulator.setWatchControls({ isStorageFull: true });
  await sendFirstPage(TITLES.longDocument);
  await app.openFromDrawer(commonStrings.watchItems);
  await app.getByText(watchStrings.syncErrors.storageFull).first().waitFor();
  await simulator.holdToasts();
  await simulator.setWatchControls({ isUnresponsive: true });
  await sendFirstPage(TITLES.receipt);
  await inspect('watch-items', watchStrings.status.pending);

  await app.tap(createPrefixPattern(TITLES.longDocument));
  await inspect('sync-failed-item', watchStrings.removeFromWatch);
  await app.tap(commonStrings.close);
  await simulator.setWatchControls({ isAppInstalled: false });
  await inspect('watch-items-app-not-installed', watchStrings.linkTitles.appNotInstalled);
  await simulator.setWatchControls({ isPaired: false });
  await inspect('watch-items-no-watch', watchStrings.linkTitles.notPaired);
  await app.tap(watchStrings.formatActionsLabel(TITLES.lease));
  await inspect('watch-items-actions-sheet', watchStrings.openDocument);
  await app.tap(watchStrings.removeFromWatch);
  await inspect('watch-items-removed-toast', watchStrings.removing);
});

test('watch statuses', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await inspect('detail-watch-sent', watchStrings.status.sent);
  await simulator.setWatchControls({ isStorageFull: true });
  await app.tap(commonStrings.syncToWatch);
  await app.tap(commonStrings.formatPageNumber(1), 'checkbox');
  await app.tap(watchStrings.send);
  await inspect('detail-watch-failed', watchStrings.syncErrors.storageFull);

  await simulator.setWatchControls({ isStorageFull: false });
  await app.tap(commonStrings.back);
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.tap(commonStrings.syncToWatch);
  await app.tap(commonStrings.selectNone);
  await app.tap(watchStrings.extractedText, 'checkbox');
  await simulator.runSql('DELETE FROM codes');
  await app.tap(watchStrings.send);
  await inspect('detail-watch-empty', new RegExp(`^${watchStrings.status.empty}$`));
  await app.tap(commonStrings.back);
  await app.openFromDrawer(commonStrings.watchItems);
  await inspect('watch-items-empty-item', watchStrings.outdatedCopy);

  await simulator.setWatchControls({ isUnresponsive: true });
  await app.tap(watchStrings.formatRemoveLabel(TITLES.lease));
  await app.tap(watchStrings.formatActionsLabel(TITLES.boardingPass));
  await app.tap(watchStrings.removeFromWatch);
  await inspect('watch-items-removals-waiting', watchStrings.formatWaitingRemovals(2));
});
