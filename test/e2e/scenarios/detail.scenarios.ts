import { codeCardStrings, commonStrings, detailStrings, passStrings } from '@/lib/i18n/strings';
import { createPkpass } from '@/test/support/walletFiles';

import { CODES_TAB_NAME, createCountPattern, createTemplatePattern } from './support/labels';
import { TITLES } from './support/profile';
import { test } from './support/test';

test('boarding pass', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.boardingPass).click();
  await inspect('detail-codes', 'Alex Rivera');
  await app.getByRole('button', codeCardStrings.show).first().click();
  await inspect('code-boarding-pass', passStrings.formatPassengerPosition(1, 3));
  await app.tap(commonStrings.close);
  await app.tap(detailStrings.infoTab, 'tab');
  await inspect('detail-info', detailStrings.properties.title);
  await app.tap(detailStrings.showPages);
  await app.tap(detailStrings.textTab, 'tab');
  await inspect('detail-text', detailStrings.copyAll);
  await simulator.holdToasts();
  await app.tap(detailStrings.copyAll);
  await inspect('detail-copied-toast', detailStrings.copied);
});

test('passes of other kinds', async ({ app, inspect }) => {
  await app.tap(
    createTemplatePattern((fields) => passStrings.formatShowLabel(TITLES.eventTicket + fields)),
  );
  await inspect('code-event-ticket', passStrings.scanHint);
  await app.tap(commonStrings.close);
  const buffer = Buffer.from(createPkpass());
  await app.createDocument('Northwind Air', [
    { name: 'flight.pkpass', mimeType: 'application/vnd.apple.pkpass', buffer },
  ]);
  await inspect('detail-codes-wallet', passStrings.travelAsIssued);
  await app.getByRole('button', codeCardStrings.show).first().click();
  await inspect('code-wallet-pass', passStrings.scanHint);
});

test('kinds of codes', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.wifiCard).click();
  await app.tap(CODES_TAB_NAME, 'tab');
  await inspect('detail-codes-wifi', codeCardStrings.copyPassword);
  await app.tap(commonStrings.back);
  await app.tap(commonStrings.uncategorized, 'radio');
  await app.getDocumentCard(TITLES.codes).click();
  await app.tap(CODES_TAB_NAME, 'tab');
  await inspect('detail-codes-several', detailStrings.unsupportedLink);
  await app.getByRole('button', codeCardStrings.show).first().click();
  const kinds = ['unsupported-link', 'binary', 'long-text', 'linear', 'not-redrawn', 'link'];
  for (const [index, kind] of kinds.entries()) {
    if (index > 0) await app.tap(codeCardStrings.nextCode);
    await inspect(`code-${kind}`, codeCardStrings.formatPosition(index + 1, 6));
  }
  await app.launch(
    `/documents/${await simulator.getDocumentId(TITLES.codes)}?tab=codes&codeId=code-4`,
  );
  await inspect('detail-codes-match', 'Terms and conditions');
});

test('long document', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}`);
  await inspect('detail-200-pages', detailStrings.formatPageCounter(1, 200));
  await app.tap(createTemplatePattern(detailStrings.formatGoToPageLabel));
  await app.getByRole('textbox', detailStrings.pageNumber).fill('201');
  await app.tap(detailStrings.go);
  await inspect('detail-go-to-page-sheet', detailStrings.formatInvalidPageNumber(200));
  await app.getByRole('textbox', detailStrings.pageNumber).fill('120');
  await app.tap(detailStrings.go);
  await app.tap(detailStrings.openViewer);
  await simulator.waitForPageImages();
  await inspect('detail-viewer', detailStrings.zoomHint);
  await app.tap(commonStrings.close);
  await app.tap(detailStrings.find);
  await app.getByRole('textbox', detailStrings.find).fill('ordinary');
  await inspect('detail-find', detailStrings.formatMatchPosition(120, 200));
  await app.getByRole('textbox', detailStrings.find).fill('zeppelin');
  await inspect('detail-find-no-matches', detailStrings.noMatches);
  await app.tap(CODES_TAB_NAME, 'tab');
  await inspect('detail-codes-none', codeCardStrings.noCodesTitle);
});

test('a match on its page', async ({ app, inspect, simulator }) => {
  const linkAnnotations = [
    { url: 'https://example.com/videos/descaling', bounds: { x: 0, y: 0, width: 1, height: 0.1 } },
  ];
  await simulator.changeDocument(
    TITLES.manual,
    `UPDATE pages SET link_annotations_json = '${JSON.stringify(linkAnnotations)}'
     WHERE document_id = ?1 AND order_index = 0`,
  );
  const path = `/documents/${await simulator.getDocumentId(TITLES.manual)}`;
  await app.launch(path);
  await app.tap(detailStrings.hidePages);
  await inspect('detail-page-links', detailStrings.pageLinks);
  await app.launch(`${path}?query=tank`);
  await inspect('detail-search-match', createCountPattern(detailStrings.formatMatchPosition(1, 2)));
  await app.tap(detailStrings.openViewer);
  await inspect(
    'detail-viewer-match',
    createCountPattern(detailStrings.formatQueryPosition('tank', 1, 2)),
  );
  await app.tap(commonStrings.close);
  await app.getByRole('textbox', detailStrings.find).fill('filtre');
  await inspect('detail-find-similar', detailStrings.approximateMatches);
});

test('recognition', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await simulator.setRecognitionStatus(TITLES.lease, 'pending', 1);
  await inspect('detail-text-recognizing', detailStrings.formatProgress(1, 3));
  await app.tap(CODES_TAB_NAME, 'tab');
  await inspect('detail-codes-finding', commonStrings.findingCodes);
  await simulator.setRecognitionStatus(TITLES.lease, 'failed', 1);
  await inspect('detail-codes-failed', detailStrings.codeScan.failed);
  await app.tap(detailStrings.textTab, 'tab');
  await inspect('detail-text-failed', detailStrings.ocr.failed);
  await simulator.changeDocument(
    TITLES.lease,
    "UPDATE pages SET ocr_status = 'done', ocr_text = '' WHERE document_id = ?1",
  );
  await inspect('detail-text-none', commonStrings.noText);
});

test('editing the information', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.boardingPass,
    'UPDATE documents SET has_default_title = 1 WHERE id = ?1',
  );
  await app.getDocumentCard(TITLES.boardingPass).click();
  await inspect('detail-suggested-title', detailStrings.suggestedTitle);
  await app.tap(detailStrings.infoTab, 'tab');
  await app.getByTestId('title-input').fill(TITLES.rightToLeft);
  await inspect('detail-info-changed', detailStrings.saveChanges);
  await app.tap(commonStrings.back);
  await inspect('detail-discard-sheet', commonStrings.discardChangesTitle);
  await app.tap(commonStrings.keepEditing);
  await simulator.holdToasts();
  await app.tap(detailStrings.saveChanges);
  await inspect('detail-right-to-left-title', commonStrings.changesSaved);
});

test('missing page files', async ({ app, inspect, page }) => {
  await page.evaluate(async () => {
    await window.preview.runtime.fileStore.delete('sources');
    await window.preview.runtime.fileStore.delete('derived');
  });
  await app.launch();
  await inspect('library-missing-files', TITLES.lease);
  await app.getDocumentCard(TITLES.lease).click();
  await inspect('detail-missing-file', commonStrings.pageMissing);
});
