import { createPkpass } from '@/test/support/walletFiles';

import { TITLES } from './support/profile';
import { test } from './support/test';

test('boarding pass', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.boardingPass).click();
  await inspect('detail-codes', 'Alex Rivera');
  await app.getByRole('button', 'Show').first().click();
  await inspect('code-boarding-pass', 'Passenger 1 of 3');
  await app.tap('Close');
  await app.tap('Info', 'tab');
  await inspect('detail-info', 'About this document');
  await app.tap('Show pages');
  await app.tap('Text', 'tab');
  await inspect('detail-text', 'Copy All');
  await simulator.holdToasts();
  await app.tap('Copy All');
  await inspect('detail-copied-toast', 'Copied');
});

test('passes of other kinds', async ({ app, inspect }) => {
  await app.tap(/^Show pass: Midnight Jazz/);
  await inspect('code-event-ticket', 'Hold it up to the scanner');
  await app.tap('Close');
  const buffer = Buffer.from(createPkpass());
  await app.createDocument('Northwind Air', [
    { name: 'flight.pkpass', mimeType: 'application/vnd.apple.pkpass', buffer },
  ]);
  await inspect('detail-codes-wallet', 'Gate and times are as issued');
  await app.getByRole('button', 'Show').first().click();
  await inspect('code-wallet-pass', 'Hold it up to the scanner');
});

test('kinds of codes', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.wifiCard).click();
  await app.tap(/^Codes/, 'tab');
  await inspect('detail-codes-wifi', 'Copy password');
  await app.tap('Back');
  await app.tap('Uncategorized', 'radio');
  await app.getDocumentCard(TITLES.codes).click();
  await app.tap(/^Codes/, 'tab');
  await inspect('detail-codes-several', 'Unsupported link');
  await app.getByRole('button', 'Show').first().click();
  const kinds = ['unsupported-link', 'binary', 'long-text', 'linear', 'not-redrawn', 'link'];
  for (const [index, kind] of kinds.entries()) {
    if (index > 0) await app.tap('Next code');
    await inspect(`code-${kind}`, `Code ${index + 1} of 6`);
  }
  await app.launch(
    `/documents/${await simulator.getDocumentId(TITLES.codes)}?tab=codes&codeId=code-4`,
  );
  await inspect('detail-codes-match', 'Terms and conditions');
});

test('long document', async ({ app, inspect, simulator }) => {
  await app.launch(`/documents/${await simulator.getDocumentId(TITLES.longDocument)}`);
  await inspect('detail-200-pages', '1 / 200');
  await app.tap(/Go to page$/);
  await app.getByRole('textbox', 'Page number').fill('201');
  await app.tap('Go');
  await inspect('detail-go-to-page-sheet', 'Enter a page number from 1 to 200.');
  await app.getByRole('textbox', 'Page number').fill('120');
  await app.tap('Go');
  await app.tap('View full screen');
  await inspect('detail-viewer', 'Pinch or double-tap to zoom');
  await app.tap('Close');
  await app.tap('Find in document');
  await app.getByRole('textbox', 'Find in document').fill('ordinary');
  await inspect('detail-find', '120 of 200');
  await app.getByRole('textbox', 'Find in document').fill('zeppelin');
  await inspect('detail-find-no-matches', 'No matches');
  await app.tap(/^Codes/, 'tab');
  await inspect('detail-codes-none', 'No codes found');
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
  await app.tap('Hide pages');
  await inspect('detail-page-links', 'Links on this page');
  await app.launch(`${path}?query=tank`);
  await inspect('detail-search-match', '1 of ');
  await app.tap('View full screen');
  await inspect('detail-viewer-match', '“tank” · 1 of ');
  await app.tap('Close');
  await app.getByRole('textbox', 'Find in document').fill('filtre');
  await inspect('detail-find-similar', 'No exact match');
});

test('recognition', async ({ app, inspect, simulator }) => {
  await app.getDocumentCard(TITLES.lease).click();
  await simulator.setRecognitionStatus(TITLES.lease, 'pending', 1);
  await inspect('detail-text-recognizing', '1 of 3 pages');
  await app.tap(/^Codes/, 'tab');
  await inspect('detail-codes-finding', 'Finding codes…');
  await simulator.setRecognitionStatus(TITLES.lease, 'failed', 1);
  await inspect('detail-codes-failed', 'Code detection failed');
  await app.tap('Text', 'tab');
  await inspect('detail-text-failed', 'Text recognition failed');
  await simulator.changeDocument(
    TITLES.lease,
    "UPDATE pages SET ocr_status = 'done', ocr_text = '' WHERE document_id = ?1",
  );
  await inspect('detail-text-none', 'No readable text found');
});

test('editing the information', async ({ app, inspect, simulator }) => {
  await simulator.changeDocument(
    TITLES.boardingPass,
    'UPDATE documents SET has_default_title = 1 WHERE id = ?1',
  );
  await app.getDocumentCard(TITLES.boardingPass).click();
  await inspect('detail-suggested-title', 'Suggested title');
  await app.tap('Info', 'tab');
  await app.getByTestId('title-input').fill(TITLES.rightToLeft);
  await inspect('detail-info-changed', 'Save changes');
  await app.tap('Back');
  await inspect('detail-discard-sheet', 'Discard your changes?');
  await app.tap('Keep editing');
  await simulator.holdToasts();
  await app.tap('Save changes');
  await inspect('detail-right-to-left-title', 'Changes saved');
});

test('missing page files', async ({ app, inspect, page }) => {
  await page.evaluate(async () => {
    await window.preview.runtime.fileStore.delete('sources');
    await window.preview.runtime.fileStore.delete('derived');
  });
  await app.launch();
  await inspect('library-missing-files', TITLES.lease);
  await app.getDocumentCard(TITLES.lease).click();
  await inspect('detail-missing-file', 'Page unavailable');
});
