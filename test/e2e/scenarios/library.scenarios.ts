import { LONG_CATEGORY_NAME, TITLES } from './support/profile';
import type { Simulator } from './support/simulator';
import { test } from './support/test';

const LONG_PRESS = { delay: 700 };

const DETAILS = [
  [TITLES.receipt, '2026-03-21', 114_600, 'EUR', '+700 days', 'Warranty 24 months'],
  [TITLES.eventTicket, '2026-03-12', 96_300, 'EUR', '-3 days', null],
  [TITLES.wifiCard, '2026-02-27', 1_249_500, 'USD', null, null],
  [TITLES.codes, '2026-02-19', 73_250, 'GBP', null, null],
  [TITLES.rightToLeft, '2026-02-02', 18_500_000, null, null, null],
  [TITLES.lease, '2026-01-03', null, null, '+24 days', null],
];

/** Gives six documents dates, amounts in several currencies, and each kind of expiry. */
async function setDetails(simulator: Simulator) {
  for (const details of DETAILS) {
    await simulator.runSql(
      `UPDATE documents SET document_date = ?2, amount_thousandths = ?3, amount_currency = ?4,
         expiry_date = date('now', ?5), expiry_wording = ?6,
         is_date_manual = 1, is_amount_manual = 1, is_expiry_manual = 1
       WHERE title = ?1`,
      details,
    );
  }
}

test.describe('fresh install', () => {
  test.use({ isSeeded: false });

  test('empty screens', async ({ app, inspect }) => {
    await inspect('library-empty', 'Scan or import your first document');
    await app.openFromDrawer('Watch Items');
    await inspect('watch-items-empty', 'Nothing on your watch yet');
    await app.openFromDrawer('Categories');
    await inspect('categories-empty', 'No categories yet');
    await app.openFromDrawer('Recently Deleted');
    await inspect('trash-empty', 'Nothing deleted lately');
    await app.openFromDrawer('Settings');
    await app.tap('Backup and restore');
    await inspect('backup-empty', 'Bring your documents back');
  });

  test('unsaved draft', async ({ app, inputFiles, inspect }) => {
    await app.importFiles([await inputFiles.createPdf(2)]);
    await app.tap('Save');
    await app.launch();
    await inspect('library-empty-with-draft', 'Unsaved document');
  });
});

test('browsing', async ({ app, inspect, simulator }) => {
  await inspect('library', TITLES.boardingPass);
  await app.tap('Open menu');
  await inspect('library-drawer', 'No account. Works offline.');
  await app.tap('Library');
  await app.tap('Sort by Newest');
  await inspect('library-sort-sheet', 'Recently opened');
  await app.tap('Newest', 'radio');
  await simulator.setRecognitionStatus(TITLES.receipt, 'pending');
  await inspect('library-recognizing', 'Recognizing…');
  await app.tap('Uncategorized', 'radio');
  await inspect('library-right-to-left-title', '2 documents');
  await app.tap(LONG_CATEGORY_NAME, 'radio');
  await inspect('library-long-title', '200 pages');
  await app.getDocumentCard(TITLES.longDocument).click(LONG_PRESS);
  await inspect('library-actions-sheet', 'Sync to Watch');
  await app.tap('Delete');
  await inspect('library-delete-sheet', 'stays in Recently Deleted');
  await simulator.holdToasts();
  await app.tap('Delete');
  await inspect('library-empty-category', 'Document deleted');
});

test('dates and amounts', async ({ app, inspect, simulator }) => {
  await setDetails(simulator);
  await app.launch();
  await app.tap('Expiring', 'radio');
  await inspect('library-expiring', /Expires in \d+ days/);
  await app.tap('All', 'radio');
  await app.tap('Sort by Newest');
  await app.tap('Document date', 'radio');
  await inspect('library-by-date', 'March 2026');
  await app.getByTestId('search-input').fill('march');
  await inspect('library-search-date', /Dated /);
  await app.tap('Select documents');
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-select-total', '1 selected');
  await app.tap('Clear search');
  await app.tap('Select all');
  await inspect('library-select-currencies', /^Total /);
});

test('grid', async ({ app, inspect, simulator }) => {
  await setDetails(simulator);
  await app.launch();
  await app.tap('Show as grid');
  await inspect('library-grid', 'Show as list');
  await app.getByTestId('search-input').fill('warr');
  await inspect('library-grid-search', /\d results/);
  await app.tap('Clear search');
  await app.tap('Sort by Newest');
  await app.tap('Document date', 'radio');
  await app.tap('Select documents');
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-grid-select', '1 selected');
});

test('recently deleted', async ({ app, inspect, simulator }) => {
  await app.tap('Select documents');
  await app.tap('Select all');
  await app.tap('Delete');
  await app.tapInSheet('Delete');
  await app.openFromDrawer('Recently Deleted');
  await simulator.changeDocument(
    TITLES.receipt,
    'UPDATE trash_entries SET remaining_ms = 2 * 86400000 WHERE document_id = ?1',
  );
  await app.tap(`More actions for ${TITLES.receipt}`);
  await inspect('trash-actions-sheet', 'Delete permanently');
  await app.tap('Delete permanently');
  await inspect('trash-delete-sheet', 'This can’t be undone.');
  await app.tap('Cancel');
  await inspect('trash', '2 days left');
  await app.tap('Empty Recently Deleted');
  await inspect('trash-empty-sheet', 'Empty Recently Deleted?');
});

test('empty filters', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.lease,
    `UPDATE documents SET is_favorite = 0,
       category_id = (SELECT category_id FROM documents WHERE id = ?1)`,
  );
  await app.tap('Favorites', 'radio');
  await inspect('library-no-favorites', 'No favorites yet');
  await app.tap('Uncategorized', 'radio');
  await inspect('library-nothing-uncategorized', 'Everything is filed');
});

test('search', async ({ app, inspect, page, simulator }) => {
  await app.getByTestId('search-input').fill('warr');
  await inspect('library-search-results', /\d results/);
  await page.keyboard.press('Enter');
  await app.getByTestId('search-input').fill('part');
  await inspect('library-search-similar', 'Similar matches');
  await app.getByTestId('search-input').fill('warrenty');
  await inspect('library-search-only-similar', 'No exact matches');
  await app.getByTestId('search-input').fill('nw482');
  await inspect('library-search-code', /Code on page/);
  await simulator.setRecognitionStatus(TITLES.lease, 'failed', 1);
  await app.getByTestId('search-input').fill('renew august');
  await inspect('library-recognition-failed', 'Recognition failed');
  await app.getByTestId('search-input').fill('zeppelin');
  await inspect('library-search-no-results', 'No results');
  await app.tap('Clear search');
  await inspect('library-search-recent', 'Recent searches');
});

test('multi-select', async ({ app, device, inspect, simulator }) => {
  await app.tap('Select documents');
  await inspect('library-select-none', '0 selected');
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-select', '2 selected');
  await app.getByTestId('search-input').fill('harbor');
  await inspect('library-select-search', '1 not in these results');
  await app.tap('Move');
  await inspect('library-select-move-sheet', 'Move 2 documents');
  await simulator.holdToasts();
  await device.setState({ isStorageFull: true });
  await app.tap('New category…');
  await app.getByRole('textbox', 'Name').fill('Taxes');
  await app.tap('Add category');
  await inspect('library-storage-full-toast', 'Not enough storage');
});

test('merge', async ({ app, inspect, simulator }) => {
  await app.tap('Select documents');
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await app.tap('Merge');
  await inspect('library-merge-sheet', 'Merge 2 documents');
  await simulator.holdToasts();
  await app.tap(/^Merge \d+ pages/);
  await inspect('library-merge-toast', '2 documents merged');
});
