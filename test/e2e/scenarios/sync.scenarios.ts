import { dragBy } from '../support/gestures';
import { TITLES } from './support/profile';
import { test } from './support/test';

test('sending', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.eventTicket).click();
  await app.tap('Sync to Watch');
  await inspect('sync', 'How it will look');
  await simulator.setWatchControls({ isAppInstalled: false });
  await inspect('sync-app-not-installed', 'Watch app not installed');
  await simulator.setWatchControls({ isPaired: false });
  await inspect('sync-no-watch', 'No paired watch');
  await simulator.holdToasts();
  await app.tap('Send');
  await inspect('sync-saved-toast', 'Selection saved for later');
});

test('sending a pass', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.boardingPass)}/sync`);
  await inspect('sync-pass', /^Codes · /);
  await app.tap('Pin to the top', 'switch');
  await app.getByRole('radio', 'Compact').scrollIntoViewIfNeeded();
  await inspect('sync-pin-and-quality', 'Image quality');
  await app.tap('Send');
  await app.openFromDrawer('Watch Items');
  await inspect('watch-items-pinned', 'Pinned');
});

test('clips', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.manual)}/sync`);
  await app.tap('Add a clip');
  await app.tap('Next page');
  await inspect('clip-empty', 'Choose a part of the page.');
  await app.tap('Select with buttons', 'switch');
  for (let count = 0; count < 3; count++) await app.tap('Next paragraph');
  await app.tap('Zoom in');
  await inspect('clip-buttons-zoomed', 'Top edge');
  await app.tap('Zoom in');
  await app.tap('Show the whole page');
  await app.tap('Select with buttons', 'switch');
  await inspect('clip-text', 'Comes first on your watch.');
  await app.tap('Add clip');

  await app.tap('Add a clip');
  await app.tap('Previous page');
  await dragBy(app.getByTestId('clip-canvas'), -70, -70);
  await inspect('clip-picture', 'so it goes as a picture');
  await app.tap('Add clip');
  await inspect('sync-clips', 'Clips · 2');
});

test('sending several documents', async ({ app, inspect, simulator }) => {
  await simulator.setWatchControls({ isPaired: false });
  await app.tap('Select documents');
  for (const title of [TITLES.receipt, TITLES.lease, TITLES.manual]) {
    await app.getDocumentCard(title).click();
  }
  await inspect('library-select-watch', '3 selected');
  await app.tap('Watch');
  await inspect('library-send-result-sheet', '1 of 3 added to Watch Items');
});

test('200 pages', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}/sync`);
  await inspect('sync-200-pages', 'of 200');
  await app.tap('Page range');
  await app.getByRole('textbox', 'To page').fill('300');
  await app.tap('Select these pages');
  await inspect('sync-range-sheet', 'Enter a page from 1 to 200');
  await app.getByRole('textbox', 'To page').fill('60');
  await app.tap('Select these pages');
  await inspect('sync-over-budget', 'Remove pages or choose Compact');
  await app.getByRole('button', 'Select all').click();
  await app.getByRole('button', 'Select none').click();
  await app.tap('Page 1', 'checkbox');
  await simulator.setRecognitionStatus(TITLES.longDocument, 'pending', 80);
  await app.getByText('Finding codes…').waitFor();
  await inspect('sync-finding-codes', 'Send without waiting');
});

test('problem codes', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.codes)}/sync`);
  await simulator.setRecognitionStatus(TITLES.codes, 'failed');
  await app.getByText('Some pages couldn’t be checked').scrollIntoViewIfNeeded();
  await inspect('sync-code-scan-failed', 'Some pages couldn’t be checked');
  await app.tap(/^\d+ more$/);
  await app.getByText('can’t be redrawn on the watch').scrollIntoViewIfNeeded();
  await inspect('sync-problem-codes', 'Too dense for the watch');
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
  await app.openFromDrawer('Watch Items');
  await app.getByText('The watch is out of storage.').waitFor();
  await simulator.holdToasts();
  await simulator.setWatchControls({ isUnresponsive: true });
  await sendFirstPage(TITLES.receipt);
  await inspect('watch-items', 'Pending');

  await app.tap(/^Installation.*Failed$/);
  await inspect('sync-failed-item', 'Remove from Watch');
  await app.tap('Close');
  await simulator.setWatchControls({ isAppInstalled: false });
  await inspect('watch-items-app-not-installed', 'Watch app not installed');
  await simulator.setWatchControls({ isPaired: false });
  await inspect('watch-items-no-watch', 'No paired watch');
  await app.tap(`More actions for ${TITLES.lease}`);
  await inspect('watch-items-actions-sheet', 'Open document');
  await app.tap('Remove from Watch');
  await inspect('watch-items-removed-toast', 'Removing from your watch');
});

test('watch statuses', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await inspect('detail-watch-sent', 'Sent');
  await simulator.setWatchControls({ isStorageFull: true });
  await app.tap('Sync to Watch');
  await app.tap('Page 1', 'checkbox');
  await app.tap('Send');
  await inspect('detail-watch-failed', 'The watch is out of storage.');

  await simulator.setWatchControls({ isStorageFull: false });
  await app.tap('Back');
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.tap('Sync to Watch');
  await app.tap('Select none');
  await app.tap('Extracted text', 'checkbox');
  await simulator.runSql('DELETE FROM codes');
  await app.tap('Send');
  await inspect('detail-watch-empty', /^Empty$/);
  await app.tap('Back');
  await app.openFromDrawer('Watch Items');
  await inspect('watch-items-empty-item', 'won’t keep the earlier copy');

  await simulator.setWatchControls({ isUnresponsive: true });
  await app.tap(`Remove ${TITLES.lease}`);
  await app.tap(`More actions for ${TITLES.boardingPass}`);
  await app.tap('Remove from Watch');
  await inspect('watch-items-removals-waiting', '2 removals are waiting');
});
