import {
  backupStrings,
  captureStrings,
  categoryStrings,
  commonStrings,
  libraryStrings,
  shellStrings,
  splitMergeStrings,
  trashStrings,
  watchStrings,
} from '@/lib/i18n/strings';
import { formatMonth } from '@/lib/i18n/values';

import { longPress } from '../support/gestures';
import {
  ANY_RESULT_COUNT,
  createCountPattern,
  createTemplatePattern,
  SORT_BUTTON_NAME,
} from './support/labels';
import { LONG_CATEGORY_NAME, TITLES } from './support/profile';
import type { Simulator } from './support/simulator';
import { test } from './support/test';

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
    await inspect('library-empty', libraryStrings.emptyTitle);
    await app.openFromDrawer(commonStrings.watchItems);
    await inspect('watch-items-empty', watchStrings.emptyTitle);
    await app.openFromDrawer(commonStrings.categories);
    await inspect('categories-empty', categoryStrings.emptyTitle);
    await app.openFromDrawer(trashStrings.title);
    await inspect('trash-empty', trashStrings.emptyTitle);
    await app.openFromDrawer(commonStrings.settings);
    await app.tap(backupStrings.title);
    await inspect('backup-empty', backupStrings.emptyTitle);
  });

  test('three documents', async ({ app, inputFiles, inspect }) => {
    for (const title of ['Lease', 'Payslip', 'Timetable']) {
      await app.createDocument(title, [await inputFiles.createPdf([title])]);
      await app.tap(commonStrings.back);
    }
    await app.waitForRecognition();
    await inspect('library-three-documents', commonStrings.formatDocumentCount(3));
  });

  test('unsaved draft', async ({ app, inputFiles, inspect }) => {
    await app.importFiles([await inputFiles.createPdf(2)]);
    await app.tap(commonStrings.save);
    await app.launch();
    await inspect('library-empty-with-draft', captureStrings.unsavedDraft);
  });
});

test('browsing', async ({ app, inspect, simulator }) => {
  await inspect('library', TITLES.boardingPass);
  await app.tap(commonStrings.openMenu);
  await inspect('library-drawer', shellStrings.drawerFooter);
  await app.tap(shellStrings.library);
  await app.tap(SORT_BUTTON_NAME);
  await inspect('library-sort-sheet', libraryStrings.sorts.recentlyOpened);
  await app.tap(libraryStrings.sorts.newest, 'radio');
  await simulator.setRecognitionStatus(TITLES.receipt, 'pending');
  await inspect('library-recognizing', commonStrings.recognizing);
  await app.tap(commonStrings.uncategorized, 'radio');
  await inspect('library-right-to-left-title', commonStrings.formatDocumentCount(2));
  await app.tap(LONG_CATEGORY_NAME, 'radio');
  await inspect('library-long-title', commonStrings.formatPageCount(200));
  await longPress(app.getDocumentCard(TITLES.longDocument));
  await inspect('library-actions-sheet', commonStrings.syncToWatch);
  await app.tap(commonStrings.delete);
  await inspect('library-delete-sheet', trashStrings.formatDeleteMessage(1, 30));
  await simulator.holdToasts();
  await app.tap(commonStrings.delete);
  await inspect('library-empty-category', libraryStrings.formatDeleted(1));
});

test('dates and amounts', async ({ app, inspect, simulator }) => {
  await setDetails(simulator);
  await app.launch();
  await app.tap(libraryStrings.expiring, 'radio');
  await inspect('library-expiring', createCountPattern(libraryStrings.formatExpiring(24)));
  await app.tap(libraryStrings.all, 'radio');
  await app.tap(SORT_BUTTON_NAME);
  await app.tap(libraryStrings.sorts.documentDate, 'radio');
  await inspect('library-by-date', formatMonth('2026-03'));
  await app.getByTestId('search-input').fill(formatMonth('2026-03'));
  await inspect('library-search-date', createTemplatePattern(libraryStrings.formatDateMatch));
  await app.tap(libraryStrings.selectDocuments);
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-select-total', libraryStrings.formatSelectedCount(1));
  await app.tap(libraryStrings.clearSearch);
  await app.tap(commonStrings.selectAll);
  await inspect('library-select-currencies', createTemplatePattern(libraryStrings.formatTotal));
});

test('grid', async ({ app, inspect, simulator }) => {
  await setDetails(simulator);
  await app.launch();
  await app.tap(libraryStrings.showGrid);
  await inspect('library-grid', libraryStrings.showList);
  await app.getByTestId('search-input').fill('warr');
  await inspect('library-grid-search', ANY_RESULT_COUNT);
  await app.tap(libraryStrings.clearSearch);
  await app.tap(SORT_BUTTON_NAME);
  await app.tap(libraryStrings.sorts.documentDate, 'radio');
  await app.tap(libraryStrings.selectDocuments);
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-grid-select', libraryStrings.formatSelectedCount(1));
});

test('recently deleted', async ({ app, inspect, simulator }) => {
  await app.tap(libraryStrings.selectDocuments);
  await app.tap(commonStrings.selectAll);
  await app.tap(commonStrings.delete);
  await app.tapInSheet(commonStrings.delete);
  await app.openFromDrawer(trashStrings.title);
  await simulator.changeDocument(
    TITLES.receipt,
    'UPDATE trash_entries SET remaining_ms = 2 * 86400000 WHERE document_id = ?1',
  );
  await app.tap(trashStrings.formatActionsLabel(TITLES.receipt));
  await inspect('trash-actions-sheet', trashStrings.deletePermanently);
  await app.tap(trashStrings.deletePermanently);
  await inspect('trash-delete-sheet', trashStrings.permanentMessage);
  await app.tap(commonStrings.cancel);
  await inspect('trash', trashStrings.formatDaysLeft(2));
  await app.tap(trashStrings.emptyTrashLabel);
  await inspect('trash-empty-sheet', trashStrings.emptyTrashTitle);
  await app.tap(commonStrings.cancel);
  await simulator.holdToasts();
  await app.tap(trashStrings.formatRestoreLabel(TITLES.receipt));
  await inspect('trash-restored-toast', trashStrings.formatRestored(1));
});

test('empty filters', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.lease,
    `UPDATE documents SET is_favorite = 0,
       category_id = (SELECT category_id FROM documents WHERE id = ?1)`,
  );
  await app.tap(libraryStrings.favorites, 'radio');
  await inspect('library-no-favorites', libraryStrings.emptyFilters.favorites.title);
  await app.tap(commonStrings.uncategorized, 'radio');
  await inspect('library-nothing-uncategorized', libraryStrings.emptyFilters.uncategorized.title);
});

test('search', async ({ app, inspect, page, simulator }) => {
  await app.getByTestId('search-input').fill('warr');
  await inspect('library-search-results', ANY_RESULT_COUNT);
  await page.keyboard.press('Enter');
  await app.getByTestId('search-input').fill('part');
  await inspect('library-search-similar', libraryStrings.similarMatches);
  await app.getByTestId('search-input').fill('warrenty');
  await inspect('library-search-only-similar', libraryStrings.noExactResults);
  await app.getByTestId('search-input').fill('nw482');
  await inspect('library-search-code', createCountPattern(libraryStrings.formatCodeSource(1)));
  await simulator.setRecognitionStatus(TITLES.lease, 'failed', 1);
  await app.getByTestId('search-input').fill('renew august');
  await inspect('library-recognition-failed', libraryStrings.recognitionFailed);
  await app.getByTestId('search-input').fill('zeppelin');
  await inspect('library-search-no-results', libraryStrings.noResultsTitle);
  await app.tap(libraryStrings.clearSearch);
  await inspect('library-search-recent', libraryStrings.recentSearches);
  await app.tap(libraryStrings.favorites, 'radio');
  await app.getByTestId('search-input').fill('zeppelin');
  await inspect('library-search-filtered', libraryStrings.noFilteredResultsMessage);
});

test('multi-select', async ({ app, device, inspect, simulator }) => {
  await app.tap(libraryStrings.selectDocuments);
  await inspect('library-select-none', libraryStrings.formatSelectedCount(0));
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await inspect('library-select', libraryStrings.formatSelectedCount(2));
  await app.getByTestId('search-input').fill('harbor');
  await inspect('library-select-search', libraryStrings.formatUnlistedCount(1));
  await app.tap(libraryStrings.move);
  await inspect('library-select-move-sheet', libraryStrings.formatMoveTitle(2));
  await simulator.holdToasts();
  await device.setState({ isStorageFull: true });
  await app.tap(categoryStrings.newCategoryChip);
  await app.getByRole('textbox', categoryStrings.name).fill('Taxes');
  await app.tap(categoryStrings.add);
  await inspect('library-storage-full-toast', commonStrings.storageFull.title);
});

test('merge', async ({ app, inspect, simulator }) => {
  await app.tap(libraryStrings.selectDocuments);
  await app.getDocumentCard(TITLES.boardingPass).click();
  await app.getDocumentCard(TITLES.receipt).click();
  await app.tap(splitMergeStrings.merge);
  await inspect('library-merge-sheet', splitMergeStrings.formatMergeTitle(2));
  await simulator.holdToasts();
  await app.tap(createCountPattern(splitMergeStrings.formatMergeSubmit(2)));
  await inspect('library-merge-toast', splitMergeStrings.formatMergeDone(2));
});
